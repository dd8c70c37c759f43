import type { TextStyle } from 'react-native';

export const ARABIC_FONT_FAMILY = 'ScheherazadeNew_400Regular';
export const ARABIC_LINE_HEIGHT_RATIO = 2.1;

export const TYPE_SCALE = {
  display: { fontSize: 56, lineHeight: 64, fontWeight: '300', fontVariant: ['tabular-nums'] },
  numeral: { fontSize: 36, lineHeight: 44, fontWeight: '300', fontVariant: ['tabular-nums'] },
  title: { fontSize: 28, lineHeight: 36, fontWeight: '400' },
  pageTitle: { fontSize: 22, lineHeight: 28, fontWeight: '400' },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  row: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  secondary: { fontSize: 13.5, lineHeight: 19, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  sectionLabel: { fontSize: 14, lineHeight: 20, fontWeight: '600', letterSpacing: 0.4, textTransform: 'uppercase' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE_SCALE;
