import type { AcceptedCertification } from "@crewgrid/api-client";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { MAX_ACCEPTED_COUNT, MAX_REQUIREMENT_COUNT } from "../../../hooks/jobs/jobFormSchema";
import { spacing } from "../../../theme/tokens";
import { CataloguePicker } from "../../certifications/CataloguePicker";
import { Field } from "../../forms/Field";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { IconButton } from "../../ui/IconButton";
import { Column, Row } from "../../ui/Stack";
import { Text } from "../../ui/Text";
import type { JobFieldsProps } from "./JobFields";

type RequirementCardProps = {
  accepted: AcceptedCertification[];
  onChange: (accepted: AcceptedCertification[]) => void;
  onAddAlternative: () => void;
};

function RequirementCard({
  accepted,
  onChange,
  onAddAlternative,
}: RequirementCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {accepted.map(({ id, name }, index) => (
        <Row key={id}>
          <Text variant="bodyStrong" style={styles.name}>
            {index === 0 ? name : t("jobs.editor.alternative", { name })}
          </Text>
          <IconButton
            icon={X}
            iconSize={18}
            color="secondary"
            label={t("common.removeNamed", { name })}
            onPress={() => onChange(accepted.filter((entry) => entry.id !== id))}
          />
        </Row>
      ))}
      {accepted.length < MAX_ACCEPTED_COUNT && (
        <Button
          variant="text"
          size="small"
          label={t("jobs.editor.addAlternative")}
          accessibilityLabel={t("jobs.editor.addAlternativeNamed", {
            name: accepted[0]?.name ?? "",
          })}
          onPress={onAddAlternative}
          style={styles.alternativeButton}
        />
      )}
    </Card>
  );
}

/** The required certificates. Each requirement can accept any of several. */
export function RequirementsField({ control }: JobFieldsProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name: "requirements" });
  const requirements = field.value;
  // The requirement that the picker adds to. The index after the last one starts a new requirement.
  const [pickerIndex, setPickerIndex] = useState<number>();

  function setAccepted(index: number, accepted: AcceptedCertification[]): void {
    const newRequirements = [...requirements];
    newRequirements[index] = { accepted };
    field.onChange(newRequirements.filter((requirement) => requirement.accepted.length > 0));
  }

  function addPickedEntry({ id, name }: AcceptedCertification): void {
    if (pickerIndex === undefined) return;
    setAccepted(pickerIndex, [...(requirements[pickerIndex]?.accepted ?? []), { id, name }]);
  }

  function openPicker(index: number): void {
    Keyboard.dismiss();
    setPickerIndex(index);
  }

  return (
    <Field
      isOptional
      focusRef={ref}
      label={t("jobs.editor.certificates")}
      hint={t("jobs.editor.requirementsHint")}
      error={fieldState.error?.message}
    >
      <Column gap="sm">
        {requirements.map(({ accepted }, index) => (
          <RequirementCard
            key={index}
            accepted={accepted}
            onChange={(newAccepted) => setAccepted(index, newAccepted)}
            onAddAlternative={() => openPicker(index)}
          />
        ))}
        {requirements.length < MAX_REQUIREMENT_COUNT && (
          <Button
            variant="outline"
            icon={Plus}
            label={t("jobs.editor.addRequirement")}
            onPress={() => openPicker(requirements.length)}
          />
        )}
      </Column>
      <CataloguePicker
        isOpen={pickerIndex !== undefined}
        onClose={() => setPickerIndex(undefined)}
        onSelect={addPickedEntry}
        excludedIds={requirements.flatMap(({ accepted }) => accepted.map(({ id }) => id))}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0, paddingTop: spacing.xs, paddingRight: spacing.xs },
  name: { flex: 1, paddingVertical: spacing.xs },
  alternativeButton: { alignSelf: "flex-start", marginTop: -spacing.sm },
});
