import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../../../components/layout/DetailScreen";
import { Composer } from "../../../../../components/posts/Composer";
import { NotFoundState } from "../../../../../components/states/NotFoundState";
import { QueryView } from "../../../../../components/states/QueryView";
import { usePostQuery } from "../../../../../hooks/posts/postQueries";
import { useCurrentUser } from "../../../../../hooks/useCurrentUser";

export default function EditPostScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useCurrentUser();
  const postQuery = usePostQuery(id);

  if (postQuery.data?.authorId === user.id) return <Composer post={postQuery.data} />;
  return (
    <DetailScreen title={t("posts.edit")} backButton="close">
      <QueryView query={postQuery}>
        {() => (
          <NotFoundState title={t("states.forbidden.title")} message={t("posts.editForbidden")} />
        )}
      </QueryView>
    </DetailScreen>
  );
}
