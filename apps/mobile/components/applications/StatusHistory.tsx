import type { Application } from "@crewgrid/api-client";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { useTheme } from "../../theme/useTheme";
import { formatDate } from "../../utils/time";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { type ApplicationStage, STAGE_STYLES } from "./StageBadge";

type HistoryEntry = { status: ApplicationStage; createdAt: string };

const MARKER_SIZE = 26;

/** Each status of an application, oldest first, with the current one in its colour. */
export function StatusHistory({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const { history, withdrawnAt } = application;
  const entries: HistoryEntry[] = withdrawnAt
    ? [...history, { status: "withdrawn", createdAt: withdrawnAt }]
    : history;
  return (
    <View>
      {entries.map(({ status, createdAt }, index) => {
        const isCurrent = index === entries.length - 1;
        const tone = isCurrent ? STAGE_STYLES[status].tone : "neutral";
        return (
          <Fragment key={index}>
            <Row gap="md">
              <View style={[styles.marker, { backgroundColor: tones[tone].background }]}>
                <Icon icon={STAGE_STYLES[status].icon} size={14} color={tone} />
              </View>
              <Text
                variant="label"
                weight={isCurrent ? "semibold" : "regular"}
                color={tone}
                style={styles.label}
              >
                {t(`applications.stages.${status}`)}
              </Text>
              <Text variant="caption" color="secondary">
                {formatDate(createdAt)}
              </Text>
            </Row>
            {!isCurrent && <View style={styles.connector} />}
          </Fragment>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  connector: {
    width: 2,
    height: spacing.sm,
    marginLeft: MARKER_SIZE / 2 - 1,
    backgroundColor: colors.border,
  },
  label: { flex: 1 },
}));
