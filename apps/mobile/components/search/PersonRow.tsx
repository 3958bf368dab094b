import type { NetworkMember, SharedTrait } from "@crewgrid/api-client";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";

import { useCurrentUser } from "../../hooks/useCurrentUser";
import { getCountryName } from "../../utils/countries";
import { formatReasons } from "../../utils/suggestionReasons";
import { MemberRow } from "../members/MemberRow";
import { ConnectButton } from "../network/ConnectButton";
import { IconCaption } from "../network/IconCaption";
import { MemberRowFooter } from "../network/MemberRowFooter";
import { MessageButton } from "../network/MessageButton";
import { TRAIT_ICONS } from "./traitIcons";

export type Person = NetworkMember & { reasons?: SharedTrait[]; country?: string };

function PersonAction({ person }: { person: Person }): ReactElement | null {
  const user = useCurrentUser();
  if (person.userId === user.id) return null;
  return person.relationship.connectionState === "connected" ? (
    <MessageButton member={person} variant="neutral" />
  ) : (
    <ConnectButton member={person} />
  );
}

/** A member with their next action, above what they share with the caller or else their country. */
export function PersonRow({ person }: { person: Person }): ReactElement {
  const { reasons = [], country } = person;
  const [primaryReason] = reasons;
  const caption = primaryReason ? (
    <IconCaption
      icon={TRAIT_ICONS[primaryReason.kind]}
      color="cyan"
      text={formatReasons(reasons)}
    />
  ) : (
    country !== undefined && <IconCaption icon={MapPin} text={getCountryName(country)} />
  );
  // The key resets the button's state when the list recycles this row for another member.
  return (
    <>
      <MemberRow member={person} action={<PersonAction key={person.userId} person={person} />} />
      {caption && <MemberRowFooter>{caption}</MemberRowFooter>}
    </>
  );
}
