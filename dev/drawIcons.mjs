// Draws the app's icons from its mark. Run it with `node dev/drawIcons.mjs` after the mark changes.
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import mark from "../mobileapp/assets/mark.json" with { type: "json" };

const { ground, sun, hull } = mark;

// `margin` is the room on each side of the 100-unit mark. Android may crop a third of an adaptive
// icon, and draws a notification or themed icon from its outline alone.
const ICONS = [
  { file: "icon.png", pixels: 1024, margin: 0, background: ground },
  { file: "adaptive-icon.png", pixels: 1024, margin: 25 },
  { file: "monochrome-icon.png", pixels: 1024, margin: 25, ink: "#FFFFFF" },
  { file: "notification-icon.png", pixels: 96, margin: -14, ink: "#FFFFFF" },
  { file: "splash-icon.png", pixels: 1024, margin: 0 },
];

for (const { file, pixels, margin, background, ink } of ICONS) {
  const side = 100 + 2 * margin;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
         viewBox="${-margin} ${-margin} ${side} ${side}">
      <path d="${sun.path}" fill="${ink ?? sun.color}" />
      <path d="${hull.path}" fill="${ink ?? hull.color}" />
    </svg>`;
  await sharp(Buffer.from(svg.trim()))
    .flatten(background ? { background } : false)
    .toFile(fileURLToPath(new URL(`../mobileapp/assets/${file}`, import.meta.url)));
}
