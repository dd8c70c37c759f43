import { range } from 'es-toolkit';
import sharp from 'sharp';

import { TILE_SIZE } from './classifier-format';

/** SVG bodies on a 100 x 100 canvas. */
const BENIGN_DRAWINGS = {
  cartoon: `<rect width="100" height="100" fill="#9ED8FF"/>
    <ellipse cx="50" cy="105" rx="34" ry="26" fill="#2E7D32"/>
    <ellipse cx="50" cy="45" rx="36" ry="40" fill="#4F378B"/>
    <ellipse cx="50" cy="53" rx="26" ry="27" fill="#FFE3C8" stroke="#000"/>
    <ellipse cx="39" cy="52" rx="6" ry="8" fill="#1565C0"/><ellipse cx="61" cy="52" rx="6" ry="8" fill="#1565C0"/>
    <circle cx="37" cy="49" r="2" fill="#FFF"/><circle cx="59" cy="49" r="2" fill="#FFF"/>
    <path d="M44 68q6 5 12 0" fill="none" stroke="#000"/>`,
  sunset: `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#2B1B5E"/><stop offset="1" stop-color="#F9B775"/></linearGradient>
    <rect width="100" height="100" fill="url(#sky)"/><circle cx="68" cy="62" r="12" fill="#FFD58A"/>
    <path d="M0 100V70l22-18 25 26 18-10 35 20v12z" fill="#10131C"/>`,
  chart: `<rect width="100" height="100" fill="#FFF"/>${range(7)
    .map((index) => `<rect x="${8 + index * 13}" y="${20 + index * 8}" width="8" height="100" fill="#2A7FB8"/>`)
    .join('')}`,
  clouds: `<filter id="noise"><feTurbulence type="fractalNoise" baseFrequency="0.05" numOctaves="5"/></filter>
    <rect width="100" height="100" filter="url(#noise)"/>`,
  sand: `<rect width="100" height="100" fill="#E0AC80"/><path d="M0 60q30-30 55 0t45-10v50H0z" fill="#C68642"/>`,
  black: `<rect width="100" height="100" fill="#000"/>`,
};

type BenignTileName = keyof typeof BENIGN_DRAWINGS;

export const BENIGN_TILE_NAMES = Object.keys(BENIGN_DRAWINGS) as BenignTileName[];

/** Renders a drawing as the RGB bytes of one tile. */
export function renderBenignTile(name: BenignTileName): Promise<Uint8Array> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${TILE_SIZE}" viewBox="0 0 100 100">
    ${BENIGN_DRAWINGS[name]}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: '#FFF' }).raw().toBuffer();
}
