import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ConversationRedirect } from "../../../components/chat/ConversationRedirect";
import { RecipientPicker } from "../../../components/chat/RecipientPicker";

export default function NewMessageScreen(): ReactElement {
  const { recipientId } = useLocalSearchParams<{ recipientId?: string }>();
  return recipientId ? <ConversationRedirect recipientId={recipientId} /> : <RecipientPicker />;
}
