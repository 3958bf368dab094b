import type { Post } from "@crewgrid/api-client";
import type { FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import SquarePen from "lucide-react-native/icons/square-pen";
import UsersRound from "lucide-react-native/icons/users-round";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useFeedQuery } from "../../hooks/posts/postQueries";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useIsOnline } from "../../hooks/useIsOnline";
import { EmptyState } from "../states/EmptyState";
import { PagedList } from "../states/PagedList";
import { FloatingButton } from "../ui/FloatingButton";
import { PostCard } from "./PostCard";

/** Home's Network tab. */
export function Feed(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const feedQuery = useFeedQuery();
  const listRef = useRef<FlashListRef<Post>>(null);

  const firstPost = feedQuery.data?.items[0];
  const ownFirstPostId = firstPost?.authorId === user.id ? firstPost.id : undefined;
  // Brings a post that the member has just published into view.
  useEffect(() => {
    if (ownFirstPostId) listRef.current?.scrollToTop();
  }, [ownFirstPostId]);

  return (
    <>
      <PagedList
        listRef={listRef}
        query={feedQuery}
        getKey={(post) => post.id}
        renderItem={(post) => <PostCard post={post} />}
        emptyState={
          <EmptyState
            icon={UsersRound}
            title={t("posts.feed.emptyTitle")}
            message={t("posts.feed.emptyMessage")}
            action={{
              label: t("posts.feed.findPeople"),
              onPress: () => router.navigate("/search?tab=people"),
            }}
          />
        }
      />
      <FloatingButton
        icon={SquarePen}
        label={t("posts.composer.title")}
        isDisabled={!isOnline}
        onPress={() => router.push("/posts/new")}
      />
    </>
  );
}
