import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";
import type { Photo } from "../../utils/validation";
import { PhotoPreview } from "../forms/PhotoPreview";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";

type ComposerPhotosProps = { photos: Photo[]; onChange: (photos: Photo[]) => void };

export function ComposerPhotos({ photos, onChange }: ComposerPhotosProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap justify="space-between" style={styles.grid}>
      {photos.map((photo, index) => {
        const label = t("common.images.photo", { position: index + 1, total: photos.length });
        return (
          <View
            key={typeof photo === "string" ? photo : photo.id}
            style={[styles.photo, photos.length === 1 && styles.onlyPhoto]}
          >
            <PhotoPreview photo={photo} label={label} />
            <Touchable
              aria-label={t("common.removeNamed", { name: label })}
              onPress={() => onChange(photos.filter((other) => other !== photo))}
              style={styles.removeTarget}
            >
              <View style={styles.removeMark}>
                <Icon icon={X} size={16} color="onPrimary" />
              </View>
            </Touchable>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  grid: { rowGap: spacing.sm },
  photo: {
    width: "49%",
    aspectRatio: 4 / 3,
    borderRadius: radius.md,
    overflow: "hidden",
    backgroundColor: colors.field,
  },
  onlyPhoto: { width: "100%", aspectRatio: 3 / 2 },
  removeTarget: { position: "absolute", top: 0, right: 0, padding: spacing.sm },
  removeMark: { padding: 6, borderRadius: radius.pill, backgroundColor: colors.scrim },
}));
