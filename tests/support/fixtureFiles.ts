import path from "node:path";

const fixtureDirectory = path.resolve(__dirname, "../fixtures");

/** A drawn JPEG of 2,400 by 1,600 px. */
export const PHOTO_PATH = path.join(fixtureDirectory, "photo.jpg");

/** A one-page CV of a fictional person. */
export const CV_PATH = path.join(fixtureDirectory, "cv.pdf");
