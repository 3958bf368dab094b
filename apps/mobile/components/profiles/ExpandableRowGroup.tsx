import { Children, type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { RowGroup } from "../ui/RowGroup";

const COLLAPSED_ROW_COUNT = 5;

type ExpandableRowGroupProps = {
  title: string;
  action?: ReactNode;
  /** One child a row. */
  children: ReactNode;
  /** A last row that is always shown. */
  footer?: ReactNode;
};

/** A `RowGroup` that mounts its first rows, and the rest on request. */
export function ExpandableRowGroup({
  children,
  footer,
  ...groupProps
}: ExpandableRowGroupProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = Children.toArray(children);
  // The button takes a row itself, so it never hides only one.
  const isCollapsed = !isExpanded && rows.length > COLLAPSED_ROW_COUNT + 1;

  return (
    <RowGroup {...groupProps}>
      {isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows}
      {isCollapsed && (
        <Button
          variant="text"
          label={t("profiles.showAll", { count: rows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {footer}
    </RowGroup>
  );
}
