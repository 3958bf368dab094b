import { router } from "expo-router";

export function openChat(recipientId: string): void {
  router.push({ pathname: "/messages/new", params: { recipientId } });
}
