import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import SquarePen from "lucide-react-native/icons/square-pen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConversationRow } from "../../../components/chat/ConversationRow";
import { DetailScreen } from "../../../components/layout/DetailScreen";
import { EmptyState } from "../../../components/states/EmptyState";
import { PagedList } from "../../../components/states/PagedList";
import { IconButton } from "../../../components/ui/IconButton";
import { useConversationsQuery } from "../../../hooks/chat/conversationQueries";

export default function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useConversationsQuery();
  const openRecipientPicker = (): void => router.push("/messages/new");

  return (
    <DetailScreen
      title={t("common.navigation.messages")}
      actions={
        <IconButton icon={SquarePen} label={t("chat.new.title")} onPress={openRecipientPicker} />
      }
    >
      <PagedList
        query={query}
        variant="rows"
        getKey={({ id }) => id}
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        emptyState={
          <EmptyState
            icon={MessageCircle}
            title={t("chat.list.emptyTitle")}
            message={t("chat.list.emptyMessage")}
            action={{ label: t("chat.list.emptyAction"), onPress: openRecipientPicker }}
          />
        }
      />
    </DetailScreen>
  );
}
