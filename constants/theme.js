import { configureFonts, MD3LightTheme } from 'react-native-paper';
import { FONT_FAMILIES } from './fonts.js';
import { palette } from './palette.js';

export const CARD_SHADOW = { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.08)' };

export const paperTheme = {
  ...MD3LightTheme,
  roundness: 12,
  fonts: configureFonts({
    config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: palette.green[700],
    background: palette.white,
    surface: palette.white,
    onSurface: palette.gray[900],
    onSurfaceVariant: palette.gray[500],
    outline: palette.gray[300],
    error: palette.red[700],
    inverseSurface: palette.gray[900],
    inverseOnSurface: palette.white,
    inversePrimary: palette.green[300],
  },
};
