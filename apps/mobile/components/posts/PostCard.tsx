import type { Post } from "@crewgrid/api-client";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { Pressable } from "react-native";

import { AuthorLine } from "../members/AuthorLine";
import { HiddenBanner } from "../states/HiddenBanner";
import { Card } from "../ui/Card";
import { ExpandableText } from "../ui/ExpandableText";
import { LinkedText } from "../ui/LinkedText";
import { PostActions } from "./PostActions";
import { PostImages } from "./PostImages";
import { PostMenu } from "./PostMenu";
import { ProjectLink } from "./ProjectLink";

type PostCardProps = {
  post: Post;
  /** Given on the post's own screen, where the text is shown in full. */
  detail?: { onComment: () => void; onDeleted: () => void };
};

export const PostCard = memo(function PostCard({ post, detail }: PostCardProps): ReactElement {
  const openPost = (): void => router.push(`/posts/${post.id}`);
  const text = detail ? (
    <LinkedText selectable text={post.text} />
  ) : (
    // A shortcut for pointers. Keyboards and screen readers open the post from its comment button.
    <Pressable accessible={false} tabIndex={-1} onPress={openPost}>
      <ExpandableText text={post.text} />
    </Pressable>
  );
  // The keys stop a recycled list cell from passing a pending write on to its next post.
  return (
    <Card>
      {post.hidden && <HiddenBanner />}
      <AuthorLine
        author={post.author}
        createdAt={post.createdAt}
        isEdited={post.editedAt !== null}
        menu={<PostMenu key={post.id} post={post} onDeleted={detail?.onDeleted} />}
      />
      {post.text !== "" && text}
      {post.images.length > 0 && <PostImages images={post.images} />}
      {post.project && <ProjectLink project={post.project} />}
      <PostActions key={post.id} post={post} onComment={detail?.onComment ?? openPost} />
    </Card>
  );
});
