import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../../hooks/certifications/useToday";
import { spacing } from "../../../theme/tokens";
import { sortByUrgency } from "../../../utils/certificationStatus";
import { CertificationRow } from "../../certifications/CertificationRow";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/Stack";
import { Text } from "../../ui/Text";
import { openEditor, SectionCard, type SectionProps } from "./SectionCard";

function SelfDeclaredNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={{ paddingVertical: spacing.md }}>
      <Icon icon={Info} size={16} color="secondary" />
      <Text variant="caption" color="secondary" style={{ flex: 1 }}>
        {t("certifications.selfDeclared")}
      </Text>
    </Row>
  );
}

export function CertificationsCard({ profile, isOwner }: SectionProps): ReactElement {
  const certifications = sortByUrgency(profile.certifications, useToday());
  return (
    <SectionCard name="certifications" isOwner={isOwner} footer={!isOwner && <SelfDeclaredNote />}>
      {certifications.map((certification) => (
        <CertificationRow
          key={certification.id}
          certification={certification}
          onPress={isOwner ? () => openEditor("certifications", certification.id) : undefined}
        />
      ))}
    </SectionCard>
  );
}
