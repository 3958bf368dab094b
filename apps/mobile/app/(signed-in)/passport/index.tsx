import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../components/layout/DetailScreen";
import { ExportButtons } from "../../../components/passport/ExportButtons";
import {
  NarrowPassportEditor,
  WidePassportEditor,
} from "../../../components/passport/PassportEditor";
import { PassportSkeleton } from "../../../components/passport/PassportSkeleton";
import { QueryView } from "../../../components/states/QueryView";
import { usePassportQuery } from "../../../hooks/passport/usePassportQuery";
import { useIsWideWindow } from "../../../theme/useIsWideWindow";

export default function PassportScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePassportQuery();
  const isWideWindow = useIsWideWindow();
  const Editor = isWideWindow ? WidePassportEditor : NarrowPassportEditor;
  return (
    <DetailScreen
      title={t("passport.title")}
      isFullWidth={isWideWindow}
      footer={query.data && !isWideWindow && <ExportButtons passport={query.data} />}
    >
      <QueryView query={query} skeleton={<PassportSkeleton />}>
        {(passport) => <Editor passport={passport} />}
      </QueryView>
    </DetailScreen>
  );
}
