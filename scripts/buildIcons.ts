import { mkdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { brand } from '@/theme/colors';
import { roseWindow } from '@/theme/roseWindow';

import { runCommand } from './runCommand';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/icons');

interface IconSpecification {
  fileName: string;
  size: number;
  /** The diameter of the mark as a fraction of the image. */
  markScale: number;
  hasBackground?: boolean;
  isMonochrome?: boolean;
}

// Android may crop an adaptive icon to its central 61%.
const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', size: 1024, markScale: 0.84, hasBackground: true },
  { fileName: 'adaptive-foreground.png', size: 1024, markScale: 0.6 },
  { fileName: 'adaptive-monochrome.png', size: 1024, markScale: 0.6, isMonochrome: true },
  { fileName: 'notification.png', size: 96, markScale: 1, isMonochrome: true },
  { fileName: 'splash.png', size: 640, markScale: 1 },
];

function drawMark(isMonochrome: boolean): string {
  const getFill = (color: string) => (isMonochrome ? brand.white : color);
  const ground = isMonochrome
    ? ''
    : `<circle r="${roseWindow.radius}" fill="${brand.markGround}"/>`;
  const panes = roseWindow.paneAngles.map((angle, index) => {
    const fill = getFill(index % 2 === 0 ? brand.markRose : brand.markViolet);
    return `<path d="${roseWindow.panePath}" transform="rotate(${angle})" fill="${fill}"/>`;
  });
  const roundels = roseWindow.roundelAngles.map(
    (angle) =>
      `<circle cy="${-roseWindow.roundelDistance}" r="${roseWindow.roundelRadius}" transform="rotate(${angle})" fill="${getFill(brand.markSky)}"/>`,
  );
  const center = `<circle r="${roseWindow.centerRadius}" fill="${getFill(brand.markGold)}"/>`;
  return [ground, ...panes, ...roundels, center].join('');
}

runCommand(async () => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const { fileName, size, markScale, hasBackground = false, isMonochrome = false } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${roseWindow.viewBox}"><g transform="scale(${markScale})">${drawMark(isMonochrome)}</g></svg>`;
    await sharp(Buffer.from(svg))
      .flatten(hasBackground && { background: brand.markGround })
      .png()
      .toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
});
