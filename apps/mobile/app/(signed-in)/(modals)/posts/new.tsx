import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { Composer } from "../../../../components/posts/Composer";

export default function NewPostScreen(): ReactElement {
  const { text, projectId } = useLocalSearchParams<{ text?: string; projectId?: string }>();
  return <Composer text={text} projectId={projectId} />;
}
