import { Pressable } from 'react-native';

const PRESSED_STYLE = { opacity: 0.65 };

/** A Pressable that shows it is pressed. */
export function Touchable({ role = 'button', style, ...pressableProps }) {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && PRESSED_STYLE]} {...pressableProps} />
  );
}
