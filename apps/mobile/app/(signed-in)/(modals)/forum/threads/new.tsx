import { zCategory } from "@crewgrid/api-client";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ThreadEditor } from "../../../../../components/forum/ThreadEditor";

export default function NewThreadScreen(): ReactElement {
  const { category } = useLocalSearchParams();
  return <ThreadEditor category={zCategory.safeParse(category).data} />;
}
