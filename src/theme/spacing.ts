export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const radius = {
  chip: 12,
  tile: 16,
  card: 24,
  dialog: 28,
  full: 999,
} as const;

export const MIN_TOUCH_SIZE = 48;
