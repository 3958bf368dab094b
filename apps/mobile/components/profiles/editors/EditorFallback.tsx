import type { ReactElement } from "react";

import { DetailScreen } from "../../layout/DetailScreen";
import { NotFoundState } from "../../states/NotFoundState";
import type { QueryState } from "../../states/QueryFallback";
import { QueryView } from "../../states/QueryView";

type EditorFallbackProps = {
  title: string;
  /** The query that the form waits for. Without one, there is nothing to edit. */
  query?: QueryState<unknown>;
};

/** Stands in for an editor whose form cannot be shown. */
export function EditorFallback({ title, query }: EditorFallbackProps): ReactElement {
  return (
    <DetailScreen title={title} backButton="close">
      {query ? <QueryView query={query}>{() => null}</QueryView> : <NotFoundState />}
    </DetailScreen>
  );
}
