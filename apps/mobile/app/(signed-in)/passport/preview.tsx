import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../components/layout/DetailScreen";
import { ExportButtons } from "../../../components/passport/ExportButtons";
import { FullPreview } from "../../../components/passport/FullPreview";
import { SkeletonBlock } from "../../../components/skeletons/Skeleton";
import { QueryView } from "../../../components/states/QueryView";
import { usePassportQuery } from "../../../hooks/passport/usePassportQuery";

export default function PassportPreviewScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePassportQuery();
  return (
    <DetailScreen
      title={t("passport.preview.title")}
      footer={query.data && <ExportButtons passport={query.data} />}
    >
      <QueryView query={query} skeleton={<SkeletonBlock height={500} />}>
        {({ document }) => <FullPreview document={document} />}
      </QueryView>
    </DetailScreen>
  );
}
