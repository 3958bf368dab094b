import type { ComponentProps, ReactElement } from "react";

import { PagedList } from "../states/PagedList";
import { type Person, PersonRow } from "./PersonRow";

type PeopleListProps = Omit<
  ComponentProps<typeof PagedList<Person>>,
  "variant" | "getKey" | "renderItem"
>;

export function PeopleList(props: PeopleListProps): ReactElement {
  return (
    <PagedList
      {...props}
      variant="rows"
      getKey={(person) => person.userId}
      renderItem={(person) => <PersonRow person={person} />}
    />
  );
}
