import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useSavedCvsQuery } from "../../hooks/cvs/savedCvQueries";
import { RowsSkeleton } from "../skeletons/RowsSkeleton";
import { QueryView } from "../states/QueryView";
import { RowGroup } from "../ui/RowGroup";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";
import { SavedCvRow } from "./SavedCvRow";

type SavedCvListProps = { selectedUrl: string | null; onSelect: (url: string | null) => void };

export function SavedCvList({ selectedUrl, onSelect }: SavedCvListProps): ReactElement {
  const { t } = useTranslation();
  const query = useSavedCvsQuery();

  // A CV that was removed, here or on another device, must not be sent from a draft unseen.
  const isSelectionRemoved =
    selectedUrl !== null &&
    query.isSuccess &&
    query.isFetchedAfterMount &&
    query.fetchStatus === "idle" &&
    !query.data.some(({ url }) => url === selectedUrl);
  useEffect(() => {
    if (isSelectionRemoved) onSelect(null);
  }, [isSelectionRemoved, onSelect]);

  return (
    <QueryView isInline query={query} skeleton={<RowsSkeleton count={1} leading="square" />}>
      {(cvs) =>
        cvs.length > 0 && (
          <Column role="group" aria-label={t("passport.cv.saved")} gap="xs">
            <Text variant="caption" color="secondary">
              {t("passport.cv.saved")}
            </Text>
            <RowGroup>
              {cvs.map((cv) => (
                <SavedCvRow
                  key={cv.id}
                  cv={cv}
                  isSelected={cv.url === selectedUrl}
                  onSelect={() => onSelect(cv.url)}
                />
              ))}
            </RowGroup>
          </Column>
        )
      }
    </QueryView>
  );
}
