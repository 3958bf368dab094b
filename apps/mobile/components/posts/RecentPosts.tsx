import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type PostFilter, useRecentPostsQuery } from "../../hooks/posts/postQueries";
import { spacing } from "../../theme/tokens";
import { QueryView } from "../states/QueryView";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { SectionHeader } from "../ui/SectionHeader";
import { Column } from "../ui/Stack";
import { NoPostsState } from "./NoPostsState";
import { PostCard } from "./PostCard";

/** The latest posts of a member or a project, as a section of a `ScrollContent`. */
export function RecentPosts(filter: PostFilter): ReactElement {
  const { t } = useTranslation();
  const postsQuery = useRecentPostsQuery(filter);
  return (
    <Column gap="md" style={{ paddingTop: spacing.xs }}>
      <SectionHeader title={t("posts.list.recent")} />
      <QueryView isInline query={postsQuery}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((post) => <PostCard key={post.id} post={post} />)
          ) : (
            <Card style={{ padding: 0 }}>
              <NoPostsState {...filter} isCompact />
            </Card>
          )
        }
      </QueryView>
      {postsQuery.hasNextPage && (
        <Button
          variant="neutral"
          label={t("posts.list.seeAll")}
          onPress={() => router.push({ pathname: "/posts", params: filter })}
        />
      )}
    </Column>
  );
}
