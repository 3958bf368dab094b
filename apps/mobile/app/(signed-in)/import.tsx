import { type ReactElement, useEffect, useEffectEvent, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../components/layout/DetailScreen";
import { ChooseFilesFooter } from "../../components/profile-import/ChooseFilesFooter";
import { DiscardImportButton } from "../../components/profile-import/DiscardImportButton";
import { ImportButton } from "../../components/profile-import/ImportButton";
import { ImportIntroduction } from "../../components/profile-import/ImportIntroduction";
import { ImportReview } from "../../components/profile-import/ImportReview";
import { QueryView } from "../../components/states/QueryView";
import { useImportDraft } from "../../hooks/profile-import/useImportDraft";
import { useIsImporting } from "../../hooks/profile-import/useImportProfileMutation";
import { useOwnProfileQuery } from "../../hooks/profiles/useOwnProfileQuery";
import { buildImportPreview } from "../../profile-import/buildImportPreview";

export default function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const profileQuery = useOwnProfileQuery();
  const { sourceItems, setSourceItems, selection, discardDraft } = useImportDraft();
  const isImporting = useIsImporting();
  const profile = profileQuery.data;
  // Validation parses every date in the files, so it must not run on each change of selection.
  const preview = useMemo(
    () => sourceItems && profile && buildImportPreview(sourceItems, profile),
    [sourceItems, profile],
  );
  const selectableEntries = preview?.entries.filter(({ status }) => status !== "existing") ?? [];
  const hasSelectableEntries = selectableEntries.length > 0;
  const discardEmptyPreview = preview && !hasSelectableEntries ? discardDraft : undefined;

  // The back swipe and the browser's Back button do not call `onBack`.
  const handleUnmount = useEffectEvent(() => discardEmptyPreview?.());
  useEffect(() => () => handleUnmount(), []);

  const footer = hasSelectableEntries ? (
    <ImportButton
      entries={selectableEntries.filter(selection.isSelected)}
      onImported={discardDraft}
    />
  ) : (
    <ChooseFilesFooter onFilesRead={setSourceItems} />
  );
  return (
    <DetailScreen
      title={t(preview ? "profileImport.preview.title" : "profileImport.title")}
      onBack={discardEmptyPreview}
      actions={
        hasSelectableEntries && !isImporting && <DiscardImportButton onDiscard={discardDraft} />
      }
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
