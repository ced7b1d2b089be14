import { type ColorName, fixedColors, getAvatarColor, palettes, tintColor } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const SURFACES: ColorName[] = ['background', 'surface', 'surfaceRaised'];
const FILLS: ColorName[] = ['accent', 'reputation', 'coin', 'live', 'danger'];
const TEXT_COLORS: ColorName[] = ['textPrimary', 'textSecondary', 'textTertiary', 'link', ...FILLS];

/** Returns one channel of #RRGGBB or #RRGGBBAA, from 0 to 1. */
function getChannel(color: string, index: number): number {
  return Number.parseInt(`${color}ff`.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
}

/** Returns the WCAG relative luminance of `color` drawn over the opaque `backdrop`. */
function getLuminance(color: string, backdrop = color): number {
  const alpha = getChannel(color, 3);
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = alpha * getChannel(color, index) + (1 - alpha) * getChannel(backdrop, index);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(foreground: string, background: string, backdrop?: string): number {
  const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background, backdrop) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(Object.entries(palettes))('%s palette', (_name, colors) => {
  const surfaces = SURFACES.map((name) => colors[name]);

  it.each(TEXT_COLORS)('%s text meets WCAG AA on every surface', (name) => {
    const ratios = surfaces.map((surface) => getContrast(colors[name], surface));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(FILLS)('a %s badge meets WCAG AA on every surface', (name) => {
    const color = colors[name];
    const ratios = surfaces.map((surface) => getContrast(color, tintColor(color), surface));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(FILLS)('text on a %s fill meets WCAG AA', (name) => {
    expect(getContrast(colors.onAccent, colors[name])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it("a control's border meets WCAG AA on every surface", () => {
    const ratios = surfaces.map((surface) => getContrast(colors.border, surface));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});

it.each(['0', '1', '2', '3', '4', '5'])('initials meet WCAG AA on the avatar of id %s', (id) => {
  const ratio = getContrast(fixedColors.onAvatar, getAvatarColor(id));

  expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
