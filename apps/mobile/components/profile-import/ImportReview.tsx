import FileX from "lucide-react-native/icons/file-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { EntrySelection } from "../../hooks/profile-import/useImportDraft";
import type { ImportPreview } from "../../profile-import/buildImportPreview";
import {
  type ImportProblem,
  isDetailKind,
  SECTION_KINDS,
} from "../../profile-import/sourceContent";
import { ScrollContent } from "../layout/ScrollContent";
import { ExpandableRowGroup } from "../profiles/ExpandableRowGroup";
import { EmptyState } from "../states/EmptyState";
import { Banner } from "../ui/Banner";
import { ListRow } from "../ui/ListRow";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";
import { EntryGroup } from "./EntryGroup";

function ReviewSummary({
  preview: { entries, problems },
}: {
  preview: ImportPreview;
}): ReactElement {
  const { t } = useTranslation();
  if (entries.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={FileX}
        tone="warning"
        title={t("profileImport.preview.nothingFound")}
        message={t("profileImport.preview.nothingFoundMessage")}
      />
    );
  }
  const hasNewEntries = entries.some(({ status }) => status === "new");
  return (
    <>
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="title">
          {t("profileImport.preview.found", { count: entries.length })}
        </Text>
        <Text color="secondary">
          {t(`profileImport.preview.${hasNewEntries ? "instructions" : "nothingNew"}`)}
        </Text>
      </Column>
      {problems.length > 0 && (
        <Banner
          tone="warning"
          message={t("profileImport.preview.problemCount", { count: problems.length })}
        />
      )}
    </>
  );
}

function ProblemRow({
  problem: { label, location, reason },
}: {
  problem: ImportProblem;
}): ReactElement {
  return (
    <ListRow
      icon={TriangleAlert}
      tone="warning"
      title={label || location}
      subtitle={label && location}
    >
      <Text variant="caption" color="warning">
        {reason}
      </Text>
    </ListRow>
  );
}

type ImportReviewProps = { preview: ImportPreview; selection: EntrySelection };

/** Everything that was read: the entries by section, then what cannot be imported and why. */
export function ImportReview({ preview, selection }: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <ReviewSummary preview={preview} />
      <EntryGroup
        title={t("profileImport.preview.details")}
        entries={preview.entries.filter(({ kind }) => isDetailKind(kind))}
        selection={selection}
      />
      {SECTION_KINDS.map((kind) => (
        <EntryGroup
          key={kind}
          title={t(`profileImport.kinds.${kind}`)}
          entries={preview.entries.filter((entry) => entry.kind === kind)}
          selection={selection}
        />
      ))}
      {preview.problems.length > 0 && (
        <ExpandableRowGroup title={t("profileImport.preview.problems")}>
          {preview.problems.map((problem, index) => (
            <ProblemRow key={index} problem={problem} />
          ))}
        </ExpandableRowGroup>
      )}
    </ScrollContent>
  );
}
