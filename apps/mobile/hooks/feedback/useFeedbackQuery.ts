import { type Feedback, listFeedbackOptions } from "@crewgrid/api-client";

import { useApiClient } from "../useApiClient";
import { type PagedQuery, usePagedQuery } from "../usePagedQuery";

export function useFeedbackQuery(): PagedQuery<Feedback> {
  return usePagedQuery(listFeedbackOptions({ client: useApiClient() }));
}
