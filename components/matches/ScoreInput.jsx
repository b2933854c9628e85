import { useEffect, useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { FONT_FAMILIES } from '../../constants/fonts.js';
import { tw } from '../../constants/tw.js';
import { ScoreCell } from './ScoreCell.jsx';

const INPUT_STYLE = {
  fontFamily: FONT_FAMILIES.extrabold,
  fontSize: 22,
  outlineWidth: 0,
  outlineStyle: 'solid',
};

/** The input of the form field `name`. `scoreFocus` comes from `useResultForm`. */
export function ScoreInput({ name, label, digits, scoreFocus, ...cellProps }) {
  const inputRef = useRef(null);
  const [hasTyped, setHasTyped] = useState(false);
  const isFocused = scoreFocus.focusedName === name;

  useEffect(() => {
    if (isFocused) inputRef.current.focus();
  }, [isFocused]);

  function handleChangeText(text) {
    setHasTyped(true);
    scoreFocus.onChange(name, text);
  }

  function handleBlur() {
    setHasTyped(false);
    scoreFocus.onBlur(name);
  }

  function handleKeyPress(event) {
    if (event.nativeEvent.key === 'Backspace' && digits === '') scoreFocus.onBackspaceWhenEmpty(name);
  }

  return (
    <ScoreCell isFocused={isFocused} {...cellProps}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        value={digits}
        inputMode="numeric"
        autoComplete="off"
        autoFocus={isFocused}
        // The selection is applied after a delay, so in an empty field it could catch the first digit typed.
        selectTextOnFocus={digits !== '' && !hasTyped && scoreFocus.incompleteName !== name}
        maxFontSizeMultiplier={1.3}
        onChangeText={handleChangeText}
        onFocus={() => scoreFocus.onFocus(name)}
        onBlur={handleBlur}
        onKeyPress={handleKeyPress}
        style={[
          tw.style('w-full h-full p-0 text-center', cellProps.isWinner ? 'text-green-900' : 'text-gray-600'),
          INPUT_STYLE,
        ]}
      />
    </ScoreCell>
  );
}
