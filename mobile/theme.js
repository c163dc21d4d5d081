export const colors = {
  brand: '#512DA8',
  wordmark: '#2F276A',
  pinRim: '#D1C4E9',
  page: '#FFFFFF',
  listPage: '#F0F0F0',
  panel: '#F7F6FA',
  input: '#F0F0F4',
  hairline: '#E2E2E6',
  outline: '#8A8A93',
  title: '#222222',
  body: '#333333',
  secondary: '#666666',
  onBrand: '#FFFFFF',
  success: '#2E7D32',
  waiting: '#B45309',
  destructive: '#C62828',
  errorText: '#B71C1C',
  errorTint: '#FFEBEE',
  successTint: '#EDF7EE',
  waitingTint: '#FFF6E8',
  brandTint: '#EEEAF6',
  scrim: 'rgba(0, 0, 0, 0.5)',
  frost: 'rgba(255, 255, 255, 0.8)',
  mapLand: '#F4F2EE',
  mapBlock: '#E4E0DA',
  mapStreet: '#FFFFFF',
  mapStreetEdge: '#DAD5CD',
  mapLabel: '#5F5B66',
  myLocation: '#1A73E8',
};

export const brandAlpha = (alpha) => `rgba(81, 45, 168, ${alpha})`;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  wordmark: 'AdventPro_600SemiBold',
};

const style = (fontFamily, fontSize, lineHeight, color) => ({
  fontFamily,
  fontSize,
  lineHeight,
  color,
});

export const type = {
  wordmark: { ...style(fonts.wordmark, 22, 28, colors.wordmark), letterSpacing: 0.5 },
  wordmarkLarge: { ...style(fonts.wordmark, 28, 36, colors.wordmark), letterSpacing: 0.5 },
  title: style(fonts.semibold, 19, 25, colors.title),
  figure: style(fonts.bold, 18, 24, colors.brand),
  subheader: style(fonts.bold, 17, 23, colors.title),
  row: style(fonts.regular, 16, 22, colors.body),
  rowStrong: style(fonts.semibold, 16, 22, colors.title),
  body: style(fonts.regular, 15, 21, colors.body),
  bodyStrong: style(fonts.semibold, 15, 21, colors.title),
  caption: style(fonts.regular, 13, 18, colors.secondary),
  captionStrong: style(fonts.semibold, 13, 18, colors.body),
  section: {
    ...style(fonts.bold, 13, 18, colors.secondary),
    textTransform: 'uppercase',
    letterSpacing: 0.4,
  },
  small: style(fonts.regular, 12, 16, colors.secondary),
  tab: { ...style(fonts.semibold, 10, 13, colors.body), letterSpacing: -0.2 },
};

export const spacing = { xs: 4, sm: 8, field: 12, card: 16, gutter: 20, section: 24 };
export const radii = { small: 8, card: 16, modal: 20, pill: 999 };

export const sizes = {
  touch: 44,
  input: 48,
  button: 49,
  header: 56,
  tabBar: 58,
  tabBarLift: 20,
  column: 520,
};

const shadow = (y, blur, opacity) => ({
  boxShadow: `0 ${y}px ${blur}px rgba(0, 0, 0, ${opacity})`,
});

export const shadows = {
  card: shadow(2, 8, 0.08),
  button: shadow(2, 5, 0.2),
  tabBar: shadow(4, 14, 0.15),
  modal: shadow(4, 16, 0.25),
};

/** A text colour with the tint that it stands on, for notices and status pills. */
export const tones = {
  brand: { color: colors.brand, tint: colors.brandTint },
  success: { color: colors.success, tint: colors.successTint },
  waiting: { color: colors.waiting, tint: colors.waitingTint },
  error: { color: colors.errorText, tint: colors.errorTint },
  neutral: { color: colors.secondary, tint: colors.input },
};
