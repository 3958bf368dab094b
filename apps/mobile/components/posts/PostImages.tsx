import type { Image } from "@crewgrid/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius } from "../../theme/tokens";
import { ImageViewer } from "../media/ImageViewer";
import { RemoteImage } from "../media/RemoteImage";
import { calculateImageLayout } from "./calculateImageLayout";

const GAP = 2;

export function PostImages({ images }: { images: Image[] }): ReactElement {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number>();
  const { aspectRatio, columns } = calculateImageLayout(images);

  function renderImage(image: Image): ReactElement {
    const index = images.indexOf(image);
    return (
      <RemoteImage
        key={index}
        image={image}
        label={t("common.images.photo", { position: index + 1, total: images.length })}
        onPress={() => setViewedIndex(index)}
        style={styles.image}
      />
    );
  }

  return (
    <View style={[styles.grid, { aspectRatio }]}>
      {columns.map((column, columnIndex) => (
        <View key={columnIndex} style={{ flex: column.flex, gap: GAP }}>
          {column.images.map(renderImage)}
        </View>
      ))}
      {viewedIndex !== undefined && (
        <ImageViewer
          images={images}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", gap: GAP, borderRadius: radius.md, overflow: "hidden" },
  image: { flex: 1 },
});
