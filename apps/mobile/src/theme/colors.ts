const dark = {
  background: '#0B0C0E',
  surface: '#16181B',
  surfaceRaised: '#202328',
  divider: '#22252A',
  border: '#6C727C',
  textPrimary: '#F2F2F0',
  textSecondary: '#B0B3B9',
  textTertiary: '#8E939C',
  accent: '#9DB2CE',
  onAccent: '#0B0C0E',
  link: '#8BB8E0',
  reputation: '#8FC7A6',
  coin: '#DDB968',
  live: '#F08A76',
  danger: '#E98A8A',
};

const light: Colors = {
  background: '#FBFAF7',
  surface: '#F1EFEA',
  surfaceRaised: '#FFFFFF',
  divider: '#E5E2DB',
  border: '#80848B',
  textPrimary: '#16181B',
  textSecondary: '#494E56',
  textTertiary: '#61666F',
  accent: '#3D5675',
  onAccent: '#FFFFFF',
  link: '#235E96',
  reputation: '#226643',
  coin: '#78580A',
  live: '#A7351E',
  danger: '#AE2D2C',
};

export type Colors = typeof dark;
export type ColorName = keyof Colors;

export const palettes = { dark, light };

/** Colors for content on photos, banners and avatars, which is the same in both themes. */
export const fixedColors = {
  onImage: '#FFFFFF',
  onAvatar: '#16181B',
  black: '#000000',
  backdrop: '#00000099',
};

const AVATAR_COLORS = ['#A9BEDC', '#9CCBD0', '#C3B2DE', '#DDB9A2', '#AFCDA8', '#DEB0BE'] as const;

const BANNER_GRADIENTS = [
  ['#3F6591', '#16263B'],
  ['#2F7A7E', '#10292D'],
  ['#6B549B', '#231A38'],
  ['#A0623E', '#352015'],
  ['#4B7D4F', '#162A1B'],
  ['#9A4F68', '#331823'],
] as const;

/** Returns the same option for an id on every device. */
function pickById<Option>(id: string, options: readonly [Option, ...Option[]]): Option {
  return options[Number.parseInt(id.slice(-6), 16) % options.length] ?? options[0];
}

export function getAvatarColor(id: string): string {
  return pickById(id, AVATAR_COLORS);
}

export function getBannerGradient(id: string) {
  return pickById<readonly [string, string]>(id, BANNER_GRADIENTS);
}

/** Returns a #RRGGBB color with the given opacity. The default is the tint behind badges. */
export function tintColor(color: string, opacity = 0.14): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
