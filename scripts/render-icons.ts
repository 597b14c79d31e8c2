// Renders the app icons, splash mark, notification icon and favicon to assets/icons from the guides' SVG masters.
// Usage: npx tsx scripts/render-icons.ts
import { readFileSync } from "node:fs";
import path from "node:path";

import sharp, { type Sharp } from "sharp";

import { type GuideId, GUIDES } from "@/data/guides";

const GUIDE_DIRECTORY = path.join(__dirname, "../assets/art/guides");
const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/icons");

const ICON_SIZE_PX = 1024;
const SPLASH_SIZE_PX = 768;
const NOTIFICATION_SIZE_PX = 96;
const FAVICON_SIZE_PX = 64;
/** Android shows the central 72 dp of a 108 dp layer. At this scale the portrait is within the 66 dp safe zone. */
const ADAPTIVE_SCALE = 72 / 108;
const BACKGROUND_COLOR = "#2a2e43";

/** Centres each guide's face on the moon. All markup in this file uses a 1024 x 1024 view box. */
const PORTRAIT_TRANSFORMS: Record<GuideId, string> = {
  rabbit: "translate(36 76) scale(1.93)",
  fox: "translate(76 170) scale(1.9)",
  owl: "translate(24 204) scale(1.95)",
  cat: "translate(66 172) scale(1.84)",
};

const MOON_MARKUP = `
  <circle cx="512" cy="512" r="436" fill="#4a5585" fill-opacity=".45"/>
  <circle cx="512" cy="512" r="400" fill="#e6c477"/>
  <g fill="#dcb462">
    <circle cx="226" cy="400" r="52"/><circle cx="190" cy="520" r="24"/>
    <circle cx="822" cy="560" r="42"/><circle cx="836" cy="440" r="20"/>
  </g>`;

const STARS_MARKUP = `
  <g fill="#f7ecd0">
    <path d="M866 124q7 29 36 36q-29 7-36 36q-7-29-36-36q29-7 36-36Z"/>
    <path d="M150 842q5 21 26 26q-21 5-26 26q-5-21-26-26q21-5 26-26Z"/>
  </g>`;

/** Android draws only the alpha channel of a notification icon, so it is a silhouette: a crescent and a blossom. */
const NOTIFICATION_MARKUP = `
  <g fill="#fff">
    <path d="M430 94A426 426 0 1 0 930 594A360 360 0 0 1 430 94Z"/>
    <g transform="translate(680 344)">
      ${[0, 72, 144, 216, 288].map((angle) => `<ellipse cy="-112" rx="58" ry="76" transform="rotate(${angle})"/>`).join("")}
    </g>
  </g>`;

/** Returns the guide in front of a full moon. The lower half of the moon clips the body; ears may overlap its top. */
function createPortraitMarkup(guideId: GuideId): string {
  const master = readFileSync(path.join(GUIDE_DIRECTORY, `${guideId}.svg`), "utf8");
  return `
    <style>.sparkles { display: none; }</style>
    <clipPath id="portrait"><path d="M112 0V512a400 400 0 0 0 800 0V0Z"/></clipPath>
    ${MOON_MARKUP}
    <g clip-path="url(#portrait)"><g transform="${PORTRAIT_TRANSFORMS[guideId]}">${master}</g></g>`;
}

function scaleMarkup(markup: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${markup}</g>`;
}

function renderMarkup(markup: string, sizePx: number): Sharp {
  const attributes = `xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 1024 1024"`;
  return sharp(Buffer.from(`<svg ${attributes}>${markup}</svg>`));
}

async function writePng(fileName: string, image: Sharp): Promise<void> {
  const { size } = await image.png({ palette: true, dither: 0 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
  console.log(`${fileName}: ${size} bytes`);
}

async function writeIcons(): Promise<void> {
  for (const { id } of GUIDES) {
    const portrait = createPortraitMarkup(id);
    // The App Store rejects an icon that has an alpha channel.
    const icon = renderMarkup(STARS_MARKUP + portrait, ICON_SIZE_PX).flatten({ background: BACKGROUND_COLOR });
    await writePng(`${id}.png`, icon);
    await writePng(`${id}-foreground.png`, renderMarkup(scaleMarkup(portrait, ADAPTIVE_SCALE), ICON_SIZE_PX));
  }

  const defaultPortrait = createPortraitMarkup(GUIDES[0].id);
  const faviconBackground = `<rect width="1024" height="1024" rx="224" fill="${BACKGROUND_COLOR}"/>`;
  await writePng("splash.png", renderMarkup(defaultPortrait, SPLASH_SIZE_PX));
  await writePng("favicon.png", renderMarkup(faviconBackground + defaultPortrait, FAVICON_SIZE_PX));
  await writePng("notification.png", renderMarkup(NOTIFICATION_MARKUP, NOTIFICATION_SIZE_PX));
}

void writeIcons();
