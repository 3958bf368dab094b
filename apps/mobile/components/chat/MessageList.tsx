import ArrowDown from "lucide-react-native/icons/arrow-down";
import { type ReactElement, type RefObject, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import type { FlatList } from "react-native-gesture-handler";
import { disableMaintenanceNotice, GiftedChat } from "react-native-gifted-chat";

import { PAGE_SIZE } from "../../chat/messageHistory";
import type { ThreadItem } from "../../chat/threadItems";
import type { MessageHistoryState } from "../../hooks/chat/useMessageHistory";
import { useIsOnline } from "../../hooks/useIsOnline";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Column } from "../ui/Stack";
import { DayDivider } from "./DayDivider";

disableMaintenanceNotice();

/** Up to this scroll offset from the newest message, a new message scrolls into view. */
const MAX_AUTO_SCROLL_OFFSET = 160;

export type MessageListProps = {
  items: ThreadItem[];
  history: MessageHistoryState;
  renderItem: (item: ThreadItem) => ReactElement;
};

/** The screen's footer holds the composer and avoids the keyboard, so GiftedChat does neither. */
export function MessageList({ items, history, renderItem }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const sendingItemId = items[0]?.status === "sending" ? items[0]._id : undefined;

  useEffect(() => {
    if (sendingItemId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sendingItemId]);

  return (
    <Column fill>
      <GiftedChat<ThreadItem>
        messages={items}
        messagesContainerRef={listRef as RefObject<FlatList<ThreadItem>>}
        renderMessage={({ currentMessage }) => renderItem(currentMessage)}
        renderDay={({ createdAt }) => <DayDivider date={createdAt} />}
        isDayAnimationEnabled={false}
        loadEarlierMessagesProps={{
          isAvailable: history.hasEarlierPage && isOnline,
          isLoading: history.isLoadingEarlierPage,
          isInfiniteScrollEnabled: true,
          onPress: history.loadEarlierPage,
        }}
        renderLoadEarlier={({ isLoading, onPress }) => (
          <Button
            variant="text"
            label={t("chat.thread.loadEarlier")}
            isLoading={isLoading}
            onPress={onPress}
          />
        )}
        listProps={{
          initialNumToRender: PAGE_SIZE,
          onEndReachedThreshold: 0.5,
          contentContainerStyle: styles.content,
          // react-native-web would dismiss the keyboard on the scroll that a new message causes.
          keyboardDismissMode: Platform.OS === "web" ? "none" : "on-drag",
          maintainVisibleContentPosition: isScrolledUp ? { minIndexForVisible: 0 } : undefined,
          onScroll: ({ contentOffset }) =>
            setIsScrolledUp(contentOffset.y > MAX_AUTO_SCROLL_OFFSET),
        }}
        renderFooter={() => null}
        renderInputToolbar={() => null}
        // Only the phone has a KeyboardProvider at the root.
        disableKeyboardProvider={Platform.OS !== "web"}
        keyboardAvoidingViewProps={{ enabled: false }}
      />
      {isScrolledUp && (
        <IconButton
          icon={ArrowDown}
          label={t("chat.thread.scrollToNewest")}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
          style={styles.scrollButton}
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  content: { paddingHorizontal: spacing.lg },
  scrollButton: {
    position: "absolute",
    alignSelf: "center",
    bottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
}));
