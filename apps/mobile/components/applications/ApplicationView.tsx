import type { ApplicationDetail } from "@crewgrid/api-client";
import type { ReactElement } from "react";

import { useCurrentUser } from "../../hooks/useCurrentUser";
import { OwnApplication } from "./OwnApplication";
import { ReceivedApplication } from "./ReceivedApplication";

/** An applicant who has since become an admin of the company still gets the applicant's view. */
export function ApplicationView({ application }: { application: ApplicationDetail }): ReactElement {
  const isApplicant = useCurrentUser().id === application.userId;
  return isApplicant ? (
    <OwnApplication application={application} />
  ) : (
    <ReceivedApplication application={application} />
  );
}
