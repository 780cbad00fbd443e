import {Platform, StyleSheet} from 'react-native';

const SERIF_FONT_FAMILY = Platform.select({android: 'serif', default: 'Georgia'});

export const TYPOGRAPHY = StyleSheet.create({
  headline: {fontFamily: SERIF_FONT_FAMILY, fontSize: 32, lineHeight: 38, fontWeight: '700'},
  wordmark: {fontFamily: SERIF_FONT_FAMILY, fontSize: 28, lineHeight: 34, fontWeight: '700'},
  screenTitle: {fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.6},
  heading: {fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.4},
  cardTitle: {fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2},
  sheetTitle: {fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2},
  pitch: {fontSize: 16, lineHeight: 20, fontWeight: '700', letterSpacing: -0.2},
  button: {fontSize: 15, lineHeight: 20, fontWeight: '700'},
  row: {fontSize: 15, lineHeight: 20, fontWeight: '600'},
  body: {fontSize: 15, lineHeight: 21, fontWeight: '400'},
  compactButton: {fontSize: 13, lineHeight: 18, fontWeight: '700'},
  chip: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  secondary: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
  strongCaption: {fontSize: 12, lineHeight: 16, fontWeight: '700'},
  sectionLabel: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  pill: {fontSize: 11, lineHeight: 14, fontWeight: '700'},
});

export type TextVariant = keyof typeof TYPOGRAPHY;
