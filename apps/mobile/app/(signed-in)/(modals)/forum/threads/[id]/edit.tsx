import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ThreadEditor } from "../../../../../../components/forum/ThreadEditor";
import { QueryScreen } from "../../../../../../components/layout/QueryScreen";
import { useThreadQuery } from "../../../../../../hooks/forum/threadQueries";
import { useCurrentUser } from "../../../../../../hooks/useCurrentUser";

export default function EditThreadScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useCurrentUser();
  const threadQuery = useThreadQuery(id);

  return (
    <QueryScreen title={t("forum.thread.menuLabels.edit")} query={threadQuery}>
      {(thread) =>
        thread.authorId === user.id ? (
          <ThreadEditor thread={thread} />
        ) : (
          <Redirect href={`/forum/threads/${id}`} />
        )
      }
    </QueryScreen>
  );
}
