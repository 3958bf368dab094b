import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MessagesSkeleton } from "../../../components/chat/MessagesSkeleton";
import { RecipientPicker } from "../../../components/chat/RecipientPicker";
import { DetailScreen } from "../../../components/layout/DetailScreen";
import { QueryView } from "../../../components/states/QueryView";
import { useConversationWithQuery } from "../../../hooks/chat/conversationQueries";

function ConversationRedirect({ recipientId }: { recipientId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useConversationWithQuery(recipientId);
  return (
    <DetailScreen title={t("chat.new.title")}>
      <QueryView query={query} skeleton={<MessagesSkeleton />}>
        {({ id }) => <Redirect href={`/messages/${id}`} />}
      </QueryView>
    </DetailScreen>
  );
}

export default function NewMessageScreen(): ReactElement {
  const { recipientId } = useLocalSearchParams<{ recipientId?: string }>();
  return recipientId ? <ConversationRedirect recipientId={recipientId} /> : <RecipientPicker />;
}
