import {getColorIndex} from '@nowish/contract';
const FIXED_COLORS = {
  accent: '#2ECC71',
  accentTint: '#2ECC711F',
  onAccent: '#1B1F23',
  badge: '#ED0D00',
  white: '#FFFFFF',
  black: '#000000',
  backdrop: '#00000080',
  mapPin: '#1B1F23',
  userDot: '#1A73E8',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F6F8FA',
  card: '#FFFFFF',
  input: '#F0F2F5',
  border: '#E1E4E8',
  text: '#1B1F23',
  secondary: '#666E78',
  placeholder: '#666F7A',
  accentText: '#1C7D45',
  error: '#C82938',
  onError: '#FFFFFF',
  success: '#1E7B33',
  warning: '#C2410C',
  inverse: '#1B1F23',
  onInverse: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#121212',
  card: '#1E1E1E',
  input: '#252525',
  border: '#333333',
  text: '#E8E8E8',
  secondary: '#A0A0A0',
  placeholder: '#8C8C8C',
  accentText: '#2ECC71',
  error: '#F64F59',
  onError: '#1B1F23',
  success: '#00BA7C',
  warning: '#FB923C',
  inverse: '#3A3A3A',
  onInverse: '#FFFFFF',
};

export const AVATAR_COLORS = [
  '#6D4FC2',
  '#1F6FC5',
  '#C2410C',
  '#0F766E',
  '#B8326F',
  '#8A6116',
] as const;

/** Adds an alpha channel to a `#RRGGBB` colour. The default is the tint behind an icon or a pill. */
export function getTint(color: string, opacity = 0.08): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export type Tone = 'accent' | 'neutral' | 'muted' | 'danger';

export const TONE_FOREGROUNDS: Record<Tone, ColorName> = {
  accent: 'accentText',
  neutral: 'text',
  muted: 'secondary',
  danger: 'error',
};

export function getToneBackground(colors: Colors, tone: Tone): string {
  if (tone === 'accent') return getTint(colors.accent);
  return tone === 'danger' ? getTint(colors.error) : colors.input;
}

export function getAvatarColor(userId: string): string | undefined {
  return AVATAR_COLORS[getColorIndex(userId, AVATAR_COLORS.length)];
}
