export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = {
  iconTile: 11,
  input: 14,
  button: 18,
  smallCard: 18,
  card: 22,
  dialog: 26,
  hero: 28,
  pill: 999,
} as const;

export const MAX_CONTENT_WIDTH = 440;
export const MIN_TARGET_SIZE = 44;
export const DISABLED_OPACITY = 0.4;
