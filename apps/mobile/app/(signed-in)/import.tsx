import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../components/layout/DetailScreen";
import { ChooseFilesFooter, SaveImportFooter } from "../../components/profile-import/ImportFooter";
import { ImportIntroduction } from "../../components/profile-import/ImportIntroduction";
import { ImportReview } from "../../components/profile-import/ImportReview";
import { QueryView } from "../../components/states/QueryView";
import { useEntrySelection } from "../../hooks/profile-import/useEntrySelection";
import { useOwnProfileQuery } from "../../hooks/profiles/useOwnProfileQuery";
import { buildImportPreview } from "../../profile-import/buildImportPreview";
import type { SourceItem } from "../../profile-import/sourceContent";

export default function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const profileQuery = useOwnProfileQuery();
  const [sourceItems, setSourceItems] = useState<SourceItem[]>();
  const selection = useEntrySelection();
  const profile = profileQuery.data;
  // Validation parses every date in the files, so it must not run again on each tick.
  const preview = useMemo(
    () => sourceItems && profile && buildImportPreview(sourceItems, profile),
    [sourceItems, profile],
  );

  const footer = preview?.entries.length ? (
    <SaveImportFooter
      selectedEntries={preview.entries.filter(selection.isSelected)}
      onFilesRead={setSourceItems}
    />
  ) : (
    <ChooseFilesFooter onFilesRead={setSourceItems} />
  );
  return (
    <DetailScreen
      title={t(preview ? "profileImport.preview.title" : "profileImport.title")}
      footer={profile && footer}
    >
      <QueryView query={profileQuery}>
        {(loadedProfile) =>
          preview ? (
            <ImportReview preview={preview} selection={selection} />
          ) : (
            <ImportIntroduction profile={loadedProfile} />
          )
        }
      </QueryView>
    </DetailScreen>
  );
}
