type Size = { width: number; height: number };

type ImageLayout<Image> = { aspectRatio: number; columns: { weight: number; images: Image[] }[] };

// A single image is cropped to these bounds, so that a tall one cannot fill the feed.
const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2.4;

/** Arranges one to four images: alone, side by side, one large beside two, or two by two. */
export function calculateImageLayout<Image extends Size>(images: Image[]): ImageLayout<Image> {
  const createColumn = (indexes: number[], weight = 1): { weight: number; images: Image[] } => ({
    weight,
    images: images.filter((_, index) => indexes.includes(index)),
  });
  switch (images.length) {
    case 2:
      return { aspectRatio: 2, columns: [createColumn([0]), createColumn([1])] };
    case 3:
      return { aspectRatio: 3 / 2, columns: [createColumn([0], 2), createColumn([1, 2])] };
    case 4:
      return { aspectRatio: 4 / 3, columns: [createColumn([0, 2]), createColumn([1, 3])] };
    default: {
      const ownRatio = images[0] ? images[0].width / images[0].height : 1;
      return {
        aspectRatio: Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, ownRatio)),
        columns: [createColumn([0])],
      };
    }
  }
}
