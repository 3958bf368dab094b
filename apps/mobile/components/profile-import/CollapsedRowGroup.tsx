import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { RowGroup } from "../ui/RowGroup";

const COLLAPSED_ROW_COUNT = 10;

type CollapsedRowGroupProps = { title: string; action?: ReactNode; rows: ReactElement[] };

/** A `RowGroup` that mounts its first rows, and the rest on request. */
export function CollapsedRowGroup({ rows, ...groupProps }: CollapsedRowGroupProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <RowGroup {...groupProps}>
      {visibleRows}
      {visibleRows.length < rows.length && (
        <Button
          variant="text"
          size="small"
          label={t("profileImport.preview.showAll", { count: rows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
