import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles } from "../../theme/createThemedStyles";
import type { Photo } from "../../utils/validation";
import { PhotoPreview } from "../forms/PhotoPreview";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { ImageGrid } from "./ImageGrid";

/** A `Photo` has no dimensions, so a single one is previewed in this aspect ratio. */
const PREVIEW_SIZE = { width: 3, height: 2 };

type ComposerPhotosProps = {
  photos: Photo[];
  onChange: (photos: Photo[]) => void;
};

export function ComposerPhotos({ photos, onChange }: ComposerPhotosProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderPhoto(photo: Photo, index: number): ReactElement {
    const label = t("common.images.photo", { position: index + 1, total: photos.length });
    return (
      <View style={styles.cell}>
        <PhotoPreview photo={photo} label={label} />
        <Touchable
          aria-label={t("common.removeNamed", { name: label })}
          onPress={() => onChange(photos.filter((other) => other !== photo))}
          style={styles.removeButton}
        >
          <View style={styles.removeIcon}>
            <Icon icon={X} size={16} color="onPrimary" />
          </View>
        </Touchable>
      </View>
    );
  }

  return (
    <ImageGrid
      images={photos.map((photo) => ({ ...PREVIEW_SIZE, photo }))}
      renderImage={({ photo }, index) => renderPhoto(photo, index)}
    />
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  cell: { flex: 1, backgroundColor: colors.field },
  removeButton: { position: "absolute", top: 0, right: 0, padding: spacing.sm },
  removeIcon: { padding: 6, borderRadius: radius.pill, backgroundColor: colors.scrim },
}));
