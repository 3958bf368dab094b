import type { NotificationPreference } from "@crewgrid/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  type DeliveryChannel,
  useSetChannelMutation,
} from "../../hooks/notifications/notificationQueries";
import { useIsOnline } from "../../hooks/useIsOnline";
import { sizes, spacing } from "../../theme/tokens";
import { Checkbox } from "../ui/Checkbox";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

const GROUPS = ["network", "community", "career", "account"] as const;

const GROUPS_BY_TOPIC: Record<NotificationPreference["topic"], (typeof GROUPS)[number]> = {
  messages: "network",
  connections: "network",
  follows: "network",
  likes: "community",
  comments: "community",
  forum: "community",
  projects: "community",
  applications: "career",
  job_alerts: "career",
  followed_companies: "career",
  certifications: "career",
  company_admin: "account",
  moderation: "account",
};

type ChannelColumnsProps = { renderCell: (channel: DeliveryChannel) => ReactElement };

function ChannelColumns({ renderCell }: ChannelColumnsProps): ReactElement {
  return (
    <Row style={styles.columns}>
      <Column style={styles.cell}>{renderCell("push")}</Column>
      <Column style={styles.cell}>{renderCell("mail")}</Column>
    </Row>
  );
}

type ChannelCheckboxProps = { preference: NotificationPreference; channel: DeliveryChannel };

function ChannelCheckbox({ preference, channel }: ChannelCheckboxProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate: setChannel } = useSetChannelMutation(preference.topic, channel);
  const label = t("common.labelWithValue", {
    label: t(`notifications.topics.${preference.topic}.title`),
    value: t(`notifications.channels.${channel}`),
  });
  return (
    <Checkbox
      label={label}
      isChecked={preference[channel]}
      isDisabled={!isOnline}
      onChange={setChannel}
    />
  );
}

/** One card for each group of topics, with a push and an email column. */
export function PreferenceGroups({
  preferences,
}: {
  preferences: NotificationPreference[];
}): ReactElement[] {
  const { t } = useTranslation();
  const columnTitles = (
    <ChannelColumns
      renderCell={(channel) => (
        <Text variant="small" weight="medium" color="secondary" maxFontSizeMultiplier={1.3}>
          {t(`notifications.channels.${channel}`)}
        </Text>
      )}
    />
  );

  return GROUPS.map((group) => (
    <RowGroup key={group} title={t(`notifications.groups.${group}`)} action={columnTitles}>
      {preferences
        .filter(({ topic }) => GROUPS_BY_TOPIC[topic] === group)
        .map((preference) => (
          <ListRow
            key={preference.topic}
            title={t(`notifications.topics.${preference.topic}.title`)}
            subtitle={t(`notifications.topics.${preference.topic}.description`)}
            action={
              <ChannelColumns
                renderCell={(channel) => (
                  <ChannelCheckbox preference={preference} channel={channel} />
                )}
              />
            }
          />
        ))}
    </RowGroup>
  ));
}

const styles = StyleSheet.create({
  columns: { marginRight: -spacing.sm },
  cell: { width: sizes.control, alignItems: "center" },
});
