import { Text } from 'react-native';
import { FONT_FAMILIES } from '../constants/fonts.js';
import { palette } from '../constants/palette.js';

const VARIANTS = {
  figure: { fontSize: 32, lineHeight: 38, weight: 'extrabold', letterSpacing: -0.8 },
  title: { fontSize: 24, lineHeight: 30, weight: 'extrabold', letterSpacing: -0.5 },
  heading: { fontSize: 18, lineHeight: 24, weight: 'bold', letterSpacing: -0.2 },
  strong: { fontSize: 15, lineHeight: 20, weight: 'bold' },
  reading: { fontSize: 16, lineHeight: 24, weight: 'regular' },
  body: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular', tone: 'muted' },
  label: { fontSize: 12, lineHeight: 16, weight: 'semibold' },
  eyebrow: { fontSize: 12, lineHeight: 16, weight: 'bold', letterSpacing: 1.2, textTransform: 'uppercase' },
};

const TONE_COLORS = {
  default: palette.gray[900],
  muted: palette.gray[500],
  secondary: palette.gray[600],
  green: palette.green[800],
  error: palette.red[700],
  warning: palette.yellow[800],
  white: palette.white,
};

export function AppText({ variant = 'body', tone, weight, style, ...textProps }) {
  const { weight: variantWeight, tone: variantTone = 'default', ...variantStyle } = VARIANTS[variant];
  const fontStyle = {
    fontFamily: FONT_FAMILIES[weight ?? variantWeight],
    color: TONE_COLORS[tone ?? variantTone],
  };
  return <Text maxFontSizeMultiplier={2} style={[variantStyle, fontStyle, style]} {...textProps} />;
}
