import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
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
import { Text } from "../ui/Text";

disableMaintenanceNotice();

/** Within this distance of the newest message, the list follows new ones. */
const FOLLOW_DISTANCE = 160;

function DayDivider({ date }: { date: Date | number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function formatDay(): string {
    if (isToday(date)) return t("chat.thread.today");
    if (isYesterday(date)) return t("chat.thread.yesterday");
    return format(date, isThisYear(date) ? "EEEE d MMMM" : "d MMMM yyyy");
  }

  return (
    <Text
      role="heading"
      aria-level={2}
      variant="caption"
      color="secondary"
      align="center"
      style={styles.day}
    >
      {formatDay()}
    </Text>
  );
}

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
          isAvailable: history.hasEarlier && isOnline,
          isLoading: history.isLoadingEarlier,
          isInfiniteScrollEnabled: true,
          onPress: history.loadEarlier,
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
          onScroll: ({ contentOffset }) => setIsScrolledUp(contentOffset.y > FOLLOW_DISTANCE),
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
  day: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  scrollButton: {
    position: "absolute",
    alignSelf: "center",
    bottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
}));
