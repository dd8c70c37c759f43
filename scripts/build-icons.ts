import { mkdirSync } from 'node:fs';

import sharp from 'sharp';

import { DUSK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { createStarPath } from '@/utils/star-path';

const OUTPUT_DIRECTORY = 'assets/images';
const SIZE = 1024;
const CENTER = SIZE / 2;

const BACKGROUND = `
  <linearGradient id="dusk" x2="0.35" y2="1">
    <stop stop-color="${DUSK_COLORS.top}"/>
    <stop offset="0.62" stop-color="${DUSK_COLORS.middle}"/>
    <stop offset="1" stop-color="${DUSK_COLORS.bottom}"/>
  </linearGradient>
  <rect width="${SIZE}" height="${SIZE}" fill="url(#dusk)"/>`;

/** Draws the eight-point star with a pause sign cut out of it. */
function drawMark(radius: number, color: string): string {
  const [barWidth, barHeight] = [radius * 0.22, radius * 0.76];
  const bars = [-1.4, 0.4].map(
    (offset) =>
      `<rect x="${CENTER + offset * barWidth}" y="${CENTER - barHeight / 2}" width="${barWidth}" height="${barHeight}" rx="${barWidth / 2}"/>`,
  );
  return `
    <mask id="pause"><rect width="${SIZE}" height="${SIZE}" fill="white"/>${bars.join('')}</mask>
    <path d="${createStarPath(CENTER, CENTER, radius)}" fill="${color}" mask="url(#pause)"/>`;
}

// An adaptive icon may be cropped to a circle of 66/108 of its width.
const IMAGES = {
  icon: BACKGROUND + drawMark(380, DUSK_COLORS.amber),
  'icon-background': BACKGROUND,
  'icon-foreground': drawMark(270, DUSK_COLORS.amber),
  splash: drawMark(400, LIGHT_COLORS.primary),
};

async function buildIcons(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, content] of Object.entries(IMAGES)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${content}</svg>`;
    await sharp(Buffer.from(svg)).png().toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  }
}

void buildIcons();
