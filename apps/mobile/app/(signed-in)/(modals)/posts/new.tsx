import { useRoute } from "expo-router";
import type { ReactElement } from "react";

import { Composer } from "../../../../components/posts/Composer";

export default function NewPostScreen(): ReactElement {
  // `useLocalSearchParams` decodes a second time, which would corrupt a link in `text`.
  const { text, projectId }: { text?: string; projectId?: string } = useRoute().params ?? {};
  return <Composer text={text} projectId={projectId} />;
}
