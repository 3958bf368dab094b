import type { MemberSummary } from "@crewgrid/api-client";
import QrCode from "lucide-react-native/icons/qr-code";
import Link from "lucide-react-native/icons/link";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { useCopyLink } from "../../hooks/profiles/useCopyLink";
import { usePlatform } from "../../hooks/usePlatform";
import { useShareLink } from "../../hooks/useShareLink";
import type { ColorName } from "../../theme/colors";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { useTheme } from "../../theme/useTheme";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Sheet } from "../ui/Sheet";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";

const QR_CODE_SIZE = 200;

type ShareProfileButtonProps = { member: MemberSummary; color?: ColorName };

/** The button together with its sheet, which shares the profile's link or shows it as a QR code. */
export function ShareProfileButton({ member, color }: ShareProfileButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { createLinkUrl, browser } = usePlatform();
  const shareLink = useShareLink();
  const copyLink = useCopyLink();
  const [isOpen, setIsOpen] = useState(false);
  const path = `/members/${member.userId}`;
  const title = t("profiles.share.title");

  const buttons = (
    <>
      {!browser && (
        <Button
          icon={Share}
          label={t("profiles.share.shareLink")}
          onPress={() => shareLink(path)}
        />
      )}
      <Button
        variant={browser ? "primary" : "outline"}
        icon={Link}
        label={t("profiles.share.copyLink")}
        onPress={() => {
          copyLink(path);
          setIsOpen(false);
        }}
      />
    </>
  );
  return (
    <>
      <IconButton icon={QrCode} color={color} label={title} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title} footer={buttons}>
        <View
          accessible
          role="img"
          aria-label={t("profiles.share.qrCode", { name: member.name })}
          style={styles.qrCode}
        >
          <QRCode
            value={createLinkUrl(path)}
            size={QR_CODE_SIZE}
            color={colors.ink}
            backgroundColor={colors.paper}
          />
        </View>
        <Column>
          <Text variant="heading" align="center">
            {member.name}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {t("profiles.share.hint")}
          </Text>
        </Column>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  qrCode: {
    alignSelf: "center",
    padding: spacing.xl,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
}));
