// Renders the PNG files that app.json names. Requires rsvg-convert.
import { execFileSync } from 'node:child_process';

import { fixedColors, palettes, tintColor } from '../apps/mobile/src/theme/colors';
import { logoMark } from '../apps/mobile/src/theme/logoMark';

const OUTPUT_DIRECTORY = 'apps/mobile/assets';

const { background, reputation } = palettes.dark;

function drawMark(color: string): string {
  return `<path d="${logoMark.path}" fill="none" stroke="${color}" stroke-width="${logoMark.strokeWidth}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawTile(color: string, cornerRadius = 0): string {
  return `<rect width="${logoMark.size}" height="${logoMark.size}" rx="${cornerRadius}" fill="${color}"/>`;
}

/** `margin` is in the mark's units. A negative value enlarges the mark. */
function renderIcon(fileName: string, pixelSize: number, margin: number, shapes: string[]) {
  const size = logoMark.size + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${size} ${size}">${shapes.join('')}</svg>`;
  const options = [`--width=${pixelSize}`, `--output=${OUTPUT_DIRECTORY}/${fileName}`];
  execFileSync('rsvg-convert', options, { input: svg });
}

renderIcon('icon.png', 1024, -3, [
  drawTile(background),
  drawTile(tintColor(reputation)),
  drawMark(reputation),
]);
// Android shows only the central two thirds of an adaptive icon.
renderIcon('adaptive-icon.png', 1024, 18, [drawMark(reputation)]);
// Android reads only the alpha channel of a notification icon.
renderIcon('notification-icon.png', 96, -13, [drawMark(fixedColors.onImage)]);
renderIcon('splash-icon.png', 1024, 0, [
  drawTile(tintColor(reputation), logoMark.cornerRadius),
  drawMark(reputation),
]);
