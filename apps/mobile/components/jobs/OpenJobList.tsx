import type { JobFilter } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAccountValue } from "../../hooks/useAccountValue";
import { spacing } from "../../theme/tokens";
import { isSameFilter } from "../../utils/jobs/filters";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { CreateAlertButton } from "./CreateAlertButton";
import { JobFilterBar } from "./JobFilterBar";
import { JobSearchResults } from "./JobSearchResults";

const NO_FILTER: JobFilter = {};

type OpenJobListProps = { q: string; onClearText: () => void };

/** The open jobs under their filters, which the account keeps across restarts. */
export function OpenJobList({ q, onClearText }: OpenJobListProps): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useAccountValue("jobs:filter", NO_FILTER);
  const search = { ...filter, q };

  function clearSearch(): void {
    setFilter(NO_FILTER);
    onClearText();
  }

  const header = (
    <>
      <JobFilterBar filter={filter} onChange={setFilter} />
      {!isSameFilter(search, NO_FILTER) && (
        <Row gap="sm" style={{ marginVertical: -spacing.sm }}>
          <Text variant="caption" color="secondary" style={{ flex: 1 }}>
            {t("jobs.alerts.prompt")}
          </Text>
          <CreateAlertButton filter={search} variant="text" size="small" />
        </Row>
      )}
    </>
  );
  // The key starts the results of a new text at the top.
  return <JobSearchResults key={q} {...search} header={header} onClear={clearSearch} />;
}
