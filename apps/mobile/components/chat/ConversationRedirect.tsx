import { Redirect, router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage, getErrorStatus } from "../../api/errors";
import { useConversationWithQuery } from "../../hooks/chat/conversationQueries";
import { DetailScreen } from "../layout/DetailScreen";
import { EmptyState } from "../states/EmptyState";
import { QueryView } from "../states/QueryView";
import { MessagesSkeleton } from "./MessagesSkeleton";

/** Opens the conversation with a member, or explains why the server refuses to create it. */
export function ConversationRedirect({ recipientId }: { recipientId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useConversationWithQuery(recipientId);
  const refusedState = (
    <EmptyState
      icon={Lock}
      tone="warning"
      title={t("chat.new.refusedTitle")}
      message={getErrorMessage(query.error)}
      action={{
        label: t("chat.thread.viewProfile"),
        onPress: () => router.replace(`/members/${recipientId}`),
      }}
    />
  );
  return (
    <DetailScreen title={t("chat.new.title")}>
      <QueryView
        query={query}
        skeleton={<MessagesSkeleton />}
        errorState={getErrorStatus(query.error) === 403 ? refusedState : undefined}
      >
        {({ id }) => <Redirect href={`/messages/${id}`} />}
      </QueryView>
    </DetailScreen>
  );
}
