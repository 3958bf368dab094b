import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius } from "../../theme/tokens";
import type { ImageSize } from "../media/calculateAspectRatio";
import { calculateImageLayout } from "./calculateImageLayout";

const GAP = 2;

type ImageGridProps<Image> = {
  images: Image[];
  /** The result needs `flex: 1` to fill its cell. */
  renderImage: (image: Image, index: number) => ReactElement;
};

/** The arrangement of a post's one to four images, in the feed and in the Composer. */
export function ImageGrid<Image extends ImageSize>({
  images,
  renderImage,
}: ImageGridProps<Image>): ReactElement {
  const { aspectRatio, columns } = calculateImageLayout(images);
  return (
    <View style={[styles.grid, { aspectRatio }]}>
      {columns.map((column, columnIndex) => (
        <View key={columnIndex} style={{ flex: column.flex, gap: GAP }}>
          {column.images.map((image, rowIndex) => (
            <Fragment key={rowIndex}>{renderImage(image, images.indexOf(image))}</Fragment>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", gap: GAP, borderRadius: radius.md, overflow: "hidden" },
});
