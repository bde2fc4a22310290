/** Illustrations and avatars look the same in every palette. */
export const artColors = {
  ink: '#0B1120',
  white: '#FFFFFF',
  equipment: '#94A3B8',
  orangeDark: '#C2410C',
  orange: '#F97316',
  orangeLight: '#FB923C',
  orangePale: '#FDBA74',
  orangeRing: 'rgba(249, 115, 22, 0.24)',
  navy: '#082F49',
  blueDark: '#0284C7',
  blueShade: '#0AA2E0',
  blue: '#00C2FF',
  blueLight: '#5CD8FF',
  bluePale: '#E0F7FF',
  blueRing: 'rgba(0, 194, 255, 0.26)',
} as const;
