// Draws the app's icons and splash: `npx tsx tools/draw-icons.ts`. The results are committed.
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import sharp from 'sharp';

import { palettes } from '../apps/mobile/src/theme/colors';
import { appDirectory } from './expo';

const { hero, onHero, artwork } = palettes.light;

/** A barbell whose bar bends into an arrow going up, centred on the origin. */
function mark(scale: number, barColor = artwork): string {
  const plates = `<rect x="205" y="-170" width="84" height="340" rx="30"/>
    <rect x="305" y="-110" width="62" height="220" rx="26"/>`;
  return `<g transform="scale(${scale})" fill="${onHero}">
    <path d="M-220 30H-125L0-95 125 30H220" fill="none" stroke="${barColor}" stroke-width="72"
      stroke-linejoin="round"/>
    ${plates}<g transform="scale(-1 1)">${plates}</g>
  </g>`;
}

function ground(cornerRadius: number): string {
  const square = `x="-512" y="-512" width="1024" height="1024" rx="${cornerRadius}"`;
  return `<clipPath id="ground"><rect ${square}/></clipPath>
    <rect ${square} fill="${hero}"/>
    <circle cx="400" cy="-400" r="380" fill="none" stroke="${artwork}" stroke-width="150"
      opacity="0.18" clip-path="url(#ground)"/>`;
}

// Android masks a launcher icon and the splash to a circle, so those marks are drawn smaller.
const pictures = [
  { path: 'assets/icon.png', size: 1024, drawing: ground(0) + mark(1), opaque: true },
  { path: 'assets/adaptive-icon.png', size: 1024, drawing: mark(0.72) },
  { path: 'assets/monochrome-icon.png', size: 1024, drawing: mark(0.72, onHero) },
  { path: 'assets/notification-icon.png', size: 96, drawing: mark(1.3, onHero) },
  { path: 'assets/splash.png', size: 1024, drawing: mark(1) },
  { path: 'public/icons/favicon.png', size: 64, drawing: ground(220) + mark(1.2) },
  { path: 'public/icons/icon-192.png', size: 192, drawing: ground(0) + mark(1) },
  { path: 'public/icons/icon-512.png', size: 512, drawing: ground(0) + mark(1) },
];

for (const { path, size, drawing, opaque } of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${drawing}</svg>`;
  const file = join(appDirectory, path);
  const picture = sharp(Buffer.from(svg)).resize(size);
  await mkdir(dirname(file), { recursive: true });
  // The App Store refuses an icon that has an alpha channel.
  await (opaque ? picture.removeAlpha() : picture).png({ compressionLevel: 9 }).toFile(file);
}
