import { calculateAspectRatio, type ImageSize } from "../media/calculateAspectRatio";

type ImageColumn<Image> = { flex: number; images: Image[] };

type ImageLayout<Image> = { aspectRatio: number; columns: ImageColumn<Image>[] };

// A single image is cropped to these bounds, so that a tall one cannot fill the feed.
const ASPECT_RATIO_BOUNDS = { min: 4 / 5, max: 2.4 };

/** Arranges one to four images: alone, side by side, one large beside two, or two by two. */
export function calculateImageLayout<Image extends ImageSize>(images: Image[]): ImageLayout<Image> {
  const createColumn = (indexes: number[], flex = 1): ImageColumn<Image> => ({
    flex,
    images: images.filter((_, index) => indexes.includes(index)),
  });
  switch (images.length) {
    case 2:
      return { aspectRatio: 2, columns: [createColumn([0]), createColumn([1])] };
    case 3:
      return { aspectRatio: 3 / 2, columns: [createColumn([0], 2), createColumn([1, 2])] };
    case 4:
      return { aspectRatio: 4 / 3, columns: [createColumn([0, 2]), createColumn([1, 3])] };
    default:
      return {
        aspectRatio: calculateAspectRatio(images[0] ?? {}, ASPECT_RATIO_BOUNDS),
        columns: [createColumn([0])],
      };
  }
}
