import type { FlashListRef } from "@shopify/flash-list";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";

import { getAvailableData } from "../../api/errors";
import type { PagedQuery } from "../../hooks/usePagedQuery";
import { DetailScreen } from "../layout/DetailScreen";
import { RowsSkeleton } from "../skeletons/RowsSkeleton";
import { EmptyState } from "../states/EmptyState";
import { PagedList } from "../states/PagedList";
import type { QueryState } from "../states/QueryFallback";
import { QueryView } from "../states/QueryView";

type DiscussionScreenProps<Topic, Entry> = {
  title: string;
  topicQuery: QueryState<Topic>;
  entriesQuery: PagedQuery<Entry>;
  renderTopic: (topic: Topic) => ReactNode;
  renderEntry: (entry: Entry, topic: Topic) => ReactNode;
  /** `onCreated` scrolls to the entry as soon as the list holds it. */
  renderComposer: (onCreated: (entry: Entry) => void) => ReactNode;
  emptyTitle: string;
  emptyMessage: string;
};

/** A post with its comments, or a thread with its replies, above the composer that adds one. */
export function DiscussionScreen<Topic, Entry extends { id: string }>({
  title,
  topicQuery,
  entriesQuery,
  renderTopic,
  renderEntry,
  renderComposer,
  emptyTitle,
  emptyMessage,
}: DiscussionScreenProps<Topic, Entry>): ReactElement {
  const listRef = useRef<FlashListRef<Entry>>(null);
  const [createdId, setCreatedId] = useState<string>();
  const createdIndex = entriesQuery.data?.items.findIndex(({ id }) => id === createdId) ?? -1;
  const canAddEntry = getAvailableData(topicQuery) !== undefined;

  useEffect(() => {
    if (createdIndex < 0) return;
    void listRef.current?.scrollToIndex({ index: createdIndex, viewPosition: 0.5, animated: true });
    setCreatedId(undefined);
  }, [createdIndex]);

  return (
    <DetailScreen
      title={title}
      footer={canAddEntry && renderComposer((entry) => setCreatedId(entry.id))}
    >
      <QueryView query={topicQuery}>
        {(topic) => (
          <PagedList
            listRef={listRef}
            query={entriesQuery}
            variant="rows"
            hasCompactStates
            header={renderTopic(topic)}
            getKey={(entry) => entry.id}
            renderItem={(entry) => renderEntry(entry, topic)}
            skeleton={<RowsSkeleton count={3} />}
            emptyState={
              <EmptyState
                isCompact
                icon={MessageCircle}
                title={emptyTitle}
                message={emptyMessage}
              />
            }
          />
        )}
      </QueryView>
    </DetailScreen>
  );
}
