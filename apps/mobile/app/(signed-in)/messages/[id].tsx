import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getAvailableData } from "../../../api/errors";
import { ConversationFooter } from "../../../components/chat/ConversationFooter";
import { ConversationMenu } from "../../../components/chat/ConversationMenu";
import { ConversationThread } from "../../../components/chat/ConversationThread";
import { ConversationTitle } from "../../../components/chat/ConversationTitle";
import { MessagesSkeleton } from "../../../components/chat/MessagesSkeleton";
import { DetailScreen } from "../../../components/layout/DetailScreen";
import { QueryView } from "../../../components/states/QueryView";
import { useConversationQuery } from "../../../hooks/chat/conversationQueries";
import { useMessageHistory } from "../../../hooks/chat/useMessageHistory";

export default function ConversationScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const conversationQuery = useConversationQuery(id);
  const history = useMessageHistory(id, conversationQuery.data);

  const error = conversationQuery.error ?? history.query.error;
  const conversation = getAvailableData({ data: conversationQuery.data, error });
  // The two requests run in parallel, and share one loading, error and offline state.
  const screenQuery = {
    data: history.query.data && conversation,
    error,
    fetchStatus: history.query.fetchStatus,
    dataUpdatedAt: history.query.dataUpdatedAt,
    refetch: () => Promise.all([conversationQuery.refetch(), history.query.refetch()]),
  };

  return (
    <DetailScreen
      title={conversation?.peer?.name ?? t("common.navigation.messages")}
      titleContent={conversation && <ConversationTitle peer={conversation.peer} />}
      actions={conversation?.peer && <ConversationMenu peer={conversation.peer} />}
      footer={conversation && <ConversationFooter conversation={conversation} />}
    >
      <QueryView query={screenQuery} skeleton={<MessagesSkeleton />}>
        {(loadedConversation) => (
          <ConversationThread conversation={loadedConversation} history={history} />
        )}
      </QueryView>
    </DetailScreen>
  );
}
