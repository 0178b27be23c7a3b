export const palette = {
  frame: '#2E294E',
  sheet: '#F5F6FA',
  card: '#FFFFFF',
  ink: '#1A1A2E',
  muted: '#666666',
  onFrame: '#FFFFFF',
  framePill: '#4A4470',
  action: '#F37021',
  actionPale: '#FAC7A8',
  onActionPale: '#6B4A35',
  danger: '#B91C1C',
  hairline: '#E9EAF0',
  outline: '#8A8A99',
  scrim: 'rgba(26, 26, 46, 0.55)',
  areaFill: 'rgba(243, 112, 33, 0.16)',
  mapGrid: '#D9D7EA',
  star: '#B45309',
};

/** Dark on a tint, for pills, icons and notes. */
export const tones = {
  amber: { ink: '#92400E', tint: '#FEF3C7' },
  green: { ink: '#166534', tint: '#DCFCE7' },
  red: { ink: '#B91C1C', tint: '#FEE2E2' },
  blue: { ink: '#075985', tint: '#E0F2FE' },
  grey: { ink: '#374151', tint: '#E5E7EB' },
  indigo: { ink: '#2E294E', tint: '#ECEAF6' },
};

const typefaces = {
  medium: 'Urbanist_500Medium',
  semibold: 'Urbanist_600SemiBold',
  bold: 'Urbanist_700Bold',
};

export const textStyles = {
  hero: { fontFamily: typefaces.bold, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: typefaces.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: typefaces.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: typefaces.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: typefaces.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: typefaces.semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: typefaces.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: typefaces.semibold, fontSize: 12, lineHeight: 16 },
};

export const gaps = { hair: 4, tight: 8, snug: 12, usual: 16, wide: 24 };

export const corners = { control: 10, card: 12, sheet: 20, pill: 999 };

export const targets = { usual: 48, onSite: 56, tabBar: 60 };

export const cardShadow = '0 1px 3px rgba(26, 26, 46, 0.12)';

export const pressedLook = { opacity: 0.7 };
