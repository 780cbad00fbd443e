export const SPACING = {xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32} as const;

export const RADII = {
  tile: 10,
  field: 12,
  card: 16,
  sheet: 18,
  chip: 18,
  bubble: 20,
  button: 24,
} as const;

export const SIZES = {
  touchTarget: 44,
  control: 48,
  smallControl: 36,
  chip: 32,
  floatingButton: 56,
  header: 52,
  tabBar: 64,
  hairline: 1,
} as const;

/** `boxShadow` values. Only the floating + and overlays cast a shadow. */
export const SHADOWS = {
  accent: '0 4px 14px rgba(46, 204, 113, 0.45)',
  overlay: '0 2px 10px rgba(0, 0, 0, 0.16)',
} as const;
