import type { ReactElement } from "react";

import { getAvailableData } from "../../api/errors";
import type { QueryState } from "../states/QueryFallback";
import { QueryView } from "../states/QueryView";
import { DetailScreen } from "./DetailScreen";

type QueryScreenProps<Data> = {
  title: string;
  query: QueryState<Data>;
  /** Renders the whole screen, usually a `FormScreen`. */
  children: (data: Data) => ReactElement;
};

/** An editor whose form needs a record. Until that has loaded, it shows the query's state. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryScreenProps<Data>): ReactElement {
  const data = getAvailableData(query);
  if (data !== undefined) return children(data);
  return (
    <DetailScreen title={title} backButton="close">
      <QueryView query={query}>{() => null}</QueryView>
    </DetailScreen>
  );
}
