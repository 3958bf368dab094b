import type { Image } from "@crewgrid/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ImageViewer } from "../media/ImageViewer";
import { RemoteImage } from "../media/RemoteImage";
import { ImageGrid } from "./ImageGrid";

export function PostImages({ images }: { images: Image[] }): ReactElement {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number>();
  return (
    <>
      <ImageGrid
        images={images}
        renderImage={(image, index) => (
          <RemoteImage
            image={image}
            label={t("common.images.photo", { position: index + 1, total: images.length })}
            onPress={() => setViewedIndex(index)}
            style={{ flex: 1 }}
          />
        )}
      />
      {viewedIndex !== undefined && (
        <ImageViewer
          images={images}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(undefined)}
        />
      )}
    </>
  );
}
