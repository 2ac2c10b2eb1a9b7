// Draws the app's icons from its mark, and the demo account's plates: `node dev/drawImages.mjs`.
import path from "node:path";
import sharp from "sharp";
import mark from "../mobileapp/assets/mark.json" with { type: "json" };
import { drawPlate } from "./photos/plate.mjs";

const { ground, sun, hull } = mark;

// `margin` is the room on each side of the 100-unit mark. Android may crop a third of an adaptive
// icon, and draws a notification or themed icon from its outline alone.
const ICON_FILES = [
  { file: "icon.png", pixels: 1024, margin: 0, background: ground },
  { file: "adaptive-icon.png", pixels: 1024, margin: 25 },
  { file: "monochrome-icon.png", pixels: 1024, margin: 25, ink: "#FFFFFF" },
  { file: "notification-icon.png", pixels: 96, margin: -14, ink: "#FFFFFF" },
  { file: "splash-icon.png", pixels: 1024, margin: 0 },
];

for (const { file, pixels, margin, background, ink } of ICON_FILES) {
  const side = 100 + 2 * margin;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
         viewBox="${-margin} ${-margin} ${side} ${side}">
      <path d="${sun.path}" fill="${ink ?? sun.color}" />
      <path d="${hull.path}" fill="${ink ?? hull.color}" />
    </svg>`;
  await sharp(Buffer.from(svg.trim()))
    .flatten(background ? { background } : false)
    .toFile(path.join(import.meta.dirname, "../mobileapp/assets", file));
}

for (const number of [1, 2, 3, 4, 5]) {
  await sharp(Buffer.from(drawPlate(number, 640)))
    .png({ palette: true })
    .toFile(path.join(import.meta.dirname, `demo/plates/${number}.png`));
}
