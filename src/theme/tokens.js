export const LIGHT_COLORS = {
  isDark: false,
  background: '#F4F3EF',
  card: '#FFFFFF',
  fill: '#E9E7E1',
  separator: '#E9E7E1',
  text: '#20242B',
  secondaryText: '#59616C',
  accent: '#1A55C8',
  accentFill: '#E3ECFC',
  onAccent: '#FFFFFF',
  destructive: '#C01F2B',
  warning: '#A84600',
  warningFill: '#FFEEDD',
};

export const DARK_COLORS = {
  isDark: true,
  background: '#141619',
  card: '#212429',
  fill: '#31353C',
  separator: '#31353C',
  text: '#F5F3EC',
  secondaryText: '#B8C0CA',
  accent: '#8FC1FF',
  accentFill: '#22344F',
  onAccent: '#141619',
  destructive: '#FF9891',
  warning: '#FFB870',
  warningFill: '#3B2A18',
};

export const FONTS = {
  marker: 'ShantellSans-Medium',
  markerBold: 'ShantellSans-Bold',
};

export const TYPOGRAPHY = {
  body: {fontSize: 17},
  headline: {fontSize: 17, fontWeight: '600'},
  callout: {fontSize: 15, lineHeight: 21},
  label: {fontSize: 15, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 18},
  captionBold: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  note: {fontFamily: FONTS.marker, fontSize: 22, lineHeight: 29},
  boardName: {fontFamily: FONTS.markerBold, fontSize: 21, lineHeight: 28},
  title: {fontFamily: FONTS.markerBold, fontSize: 30, lineHeight: 40},
};

/** The largest font scale of titles, fixed bars and badges. Other text has no cap. */
export const FONT_SCALE_CAP = 1.4;

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  section: 20,
  xl: 24,
  xxl: 32,
};
export const RADII = {control: 12, card: 16, sheet: 28, pill: 999};

export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const MAX_BOARD_WIDTH = 820;
