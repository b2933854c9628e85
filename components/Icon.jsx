import { Ionicons } from '@react-native-vector-icons/ionicons';
import { palette } from '../constants/palette.js';

/** A decorative Ionicons glyph. The surrounding control carries the accessible name. */
export function Icon({ name, size = 20, color = palette.green[800], style }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} style={style} />;
}
