import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryScreen } from "../../../../../components/layout/QueryScreen";
import { Composer } from "../../../../../components/posts/Composer";
import { usePostQuery } from "../../../../../hooks/posts/postQueries";
import { useCurrentUser } from "../../../../../hooks/useCurrentUser";

export default function EditPostScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useCurrentUser();
  const postQuery = usePostQuery(id);

  return (
    <QueryScreen title={t("posts.menuLabels.edit")} query={postQuery}>
      {(post) =>
        post.authorId === user.id ? <Composer post={post} /> : <Redirect href={`/posts/${id}`} />
      }
    </QueryScreen>
  );
}
