// Renders the app icons, splash image and favicon from assets/logo.svg.
import { Buffer } from "node:buffer";
import { readFileSync, writeFileSync } from "node:fs";
import { URL } from "node:url";

import sharp from "sharp";

const LOGO_SIZE = 48;
const assetsDirectory = new URL("../assets/", import.meta.url);

const logo = readFileSync(new URL("logo.svg", assetsDirectory), "utf8");
const squareLogo = logo.replace(/ rx="\d+"/, "");
const glyph = logo.replace(/<rect[^>]*\/>/, "");
const whiteGlyph = glyph.replace(/#[0-9a-f]{6}/gi, "#fff");

/** @type {(svg: string, margin: number) => string} */
const addMargin = (svg, margin) => {
  const size = LOGO_SIZE + 2 * margin;
  return svg.replace(/viewBox="[^"]*"/, `viewBox="${-margin} ${-margin} ${size} ${size}"`);
};

// Android masks an adaptive icon to the middle two thirds of its canvas.
const ADAPTIVE_MARGIN = 14;

const icons = [
  { fileName: "icon.png", svg: squareLogo, width: 1024 },
  { fileName: "adaptive-icon.png", svg: addMargin(glyph, ADAPTIVE_MARGIN), width: 1024 },
  { fileName: "monochrome-icon.png", svg: addMargin(whiteGlyph, ADAPTIVE_MARGIN), width: 1024 },
  { fileName: "notification-icon.png", svg: addMargin(whiteGlyph, -6), width: 96 },
  { fileName: "splash-icon.png", svg: logo, width: 1024 },
  { fileName: "favicon.png", svg: logo, width: 96 },
];

for (const { fileName, svg, width } of icons) {
  const sizedSvg = svg.replace("<svg ", `<svg width="${width}" height="${width}" `);
  const png = await sharp(Buffer.from(sizedSvg)).png().toBuffer();
  writeFileSync(new URL(fileName, assetsDirectory), png);
}

// The splash screen of the web version.
writeFileSync(new URL("../public/logo.svg", import.meta.url), logo);
