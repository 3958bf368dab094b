import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { ProgressBar } from "../ui/ProgressBar";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

type UploadProgressProps = {
  /** From 0 to 1, or `null` while nothing is uploading, which renders nothing. */
  progress: number | null;
  onCancel: () => void;
};

export function UploadProgress({ progress, onCancel }: UploadProgressProps): ReactElement | null {
  const { t } = useTranslation();
  if (progress === null) return null;
  const label = t("forms.upload.progress", { percent: Math.round(progress * 100) });
  return (
    <Row gap="lg">
      <Column fill gap="xs">
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <ProgressBar progress={progress} label={label} />
      </Column>
      <Button
        variant="text"
        size="small"
        label={t("common.cancel")}
        accessibilityLabel={t("forms.upload.cancel")}
        onPress={onCancel}
      />
    </Row>
  );
}
