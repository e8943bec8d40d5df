// Draws the app's icons and splash into app/assets. Run it after changing the theme's colours.
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { colors } from "../app/theme/colors.js";

/** A tilted member card, 68 wide, with its bars cut out so that it also works as a silhouette. */
function card(scale, bars = [4, 2, 6, 2, 4, 2, 6]) {
  const gap = (48 - bars.reduce((sum, width) => sum + width)) / (bars.length - 1);
  let x = -24 - gap;
  const holes = bars.map((width) => {
    x += gap + width;
    return `<rect x="${x - width}" y="-13" width="${width}" height="26" rx="1"/>`;
  });
  return `<mask id="card">
      <rect x="-34" y="-23" width="68" height="46" rx="9" fill="white"/>${holes.join("")}
    </mask>
    <g transform="rotate(-10) scale(${scale})">
      <rect x="-34" y="-23" width="68" height="46" fill="${colors.card}" mask="url(#card)"/>
    </g>`;
}

/** The violet page with the pink disc off its top right. */
const ground = (scale) => `
  <rect x="-50" y="-50" width="100" height="100" fill="${colors.primary}"/>
  <circle cx="44" cy="-50" r="26" fill="${colors.disc}" transform="scale(${scale})"/>`;

const rounded = (drawing) => `
  <clipPath id="tile"><rect x="-50" y="-50" width="100" height="100" rx="22"/></clipPath>
  <g clip-path="url(#tile)">${drawing}</g>`;

const FEW_BARS = [9, 5, 11, 5];

// Android shows the middle two thirds of an adaptive icon, in a shape of the launcher's choice.
const PICTURES = {
  icon: [1024, ground(1) + card(1)],
  "adaptive-icon": [432, card(0.6)],
  "adaptive-background": [432, ground(0.62)],
  "notification-icon": [96, card(1.25, FEW_BARS)],
  splash: [640, card(1.3)],
  favicon: [48, rounded(ground(1) + card(1.1, FEW_BARS))],
};

for (const [name, [size, drawing]] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="-50 -50 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../app/assets/${name}.png`, import.meta.url)));
}
