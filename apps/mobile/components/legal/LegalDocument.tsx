import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { spacing } from "../../theme/tokens";
import { ScrollContent } from "../layout/ScrollContent";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { SectionHeader } from "../ui/SectionHeader";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { LEGAL_PAGE_ICONS, type LegalPage } from "./legalPages";

export function LegalDocument({ page }: { page: LegalPage }): ReactElement {
  const { t } = useTranslation();
  const { summary, sections } = t(`legal.${page}`, { returnObjects: true });
  return (
    <ScrollContent>
      <Row gap="md" style={{ paddingVertical: spacing.sm }}>
        <IconTile icon={LEGAL_PAGE_ICONS[page]} size={48} />
        <Column fill>
          <Text weight="medium">{summary}</Text>
        </Column>
      </Row>
      {sections.map(({ heading, paragraphs }) => (
        <Card key={heading}>
          <SectionHeader title={heading} />
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable color="secondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </ScrollContent>
  );
}
