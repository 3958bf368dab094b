import { calculateImageLayout } from "../calculateImageLayout";

it.each([
  { name: "keeps the shape of a landscape photo", width: 1600, height: 1000, expectedRatio: 1.6 },
  { name: "crops a tall screenshot", width: 400, height: 2000, expectedRatio: 0.8 },
  { name: "crops a panorama", width: 1600, height: 200, expectedRatio: 2.4 },
])("$name", ({ width, height, expectedRatio }) => {
  expect(calculateImageLayout([{ width, height }]).aspectRatio).toBe(expectedRatio);
});

it.each([1, 2, 3, 4])("shows each of %d images once", (imageCount) => {
  const images = Array.from({ length: imageCount }, (_, index) => ({ index, width: 4, height: 3 }));

  const shownImages = calculateImageLayout(images).columns.flatMap((column) => column.images);

  expect(shownImages.sort((first, second) => first.index - second.index)).toEqual(images);
});
