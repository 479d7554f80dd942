import type { TextStyle } from 'react-native';

export const typography = {
  hero: { fontSize: 34, lineHeight: 40, fontWeight: '800', letterSpacing: 0.5 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  figure: { fontSize: 24, lineHeight: 28, fontWeight: '900' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.3 },
  cardTitle: { fontSize: 16, lineHeight: 21, fontWeight: '800' },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '800' },
  // Mobile Safari zooms in on a field whose text is smaller than 16.
  input: { fontSize: 16 },
  body: { fontSize: 14, lineHeight: 20 },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  meta: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  label: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '800',
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
