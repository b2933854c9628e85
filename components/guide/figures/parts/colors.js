import { palette } from '../../../../constants/palette.js';

export const COLORS = {
  background: palette.green[800],
  panel: palette.green[900],
  court: palette.green[700],
  line: palette.white,
  net: palette.green[950],
  highlight: palette.green[200],
  ball: palette.yellow[300],
  ballMark: palette.yellow[500],
  text: palette.white,
  mutedText: palette.green[200],
  darkText: palette.green[950],
  legal: palette.green[300],
  illegal: palette.red[200],
  illegalShape: palette.red[300],
};

export const PLAYER_COLORS = { a: palette.white, b: palette.amber[300] };
