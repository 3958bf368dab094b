import { type ConnectionDirection, zConnectionDirection } from "@crewgrid/api-client";
import Send from "lucide-react-native/icons/send";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRequestsQuery } from "../../hooks/network/connectionQueries";
import { PagedList } from "../states/PagedList";
import { ChoiceChips } from "../ui/ChoiceChips";
import { FindPeopleState } from "./FindPeopleState";
import { RequestRow } from "./RequestRow";

export function RequestList(): ReactElement {
  const { t } = useTranslation();
  const [direction, setDirection] = useState<ConnectionDirection>("incoming");
  return (
    <PagedList
      variant="rows"
      query={useRequestsQuery(direction)}
      getKey={(request) => request.id}
      renderItem={(request) => <RequestRow request={request} />}
      header={
        <ChoiceChips
          values={zConnectionDirection.options}
          value={direction}
          getLabel={(value) => t(`network.requests.${value}.label`)}
          onChange={setDirection}
        />
      }
      emptyState={
        <FindPeopleState
          icon={direction === "incoming" ? UserRoundPlus : Send}
          title={t(`network.requests.${direction}.emptyTitle`)}
          message={t(`network.requests.${direction}.emptyMessage`)}
        />
      }
    />
  );
}
