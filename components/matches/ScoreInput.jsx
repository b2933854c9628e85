import { useEffect, useRef } from 'react';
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
  const isFocused = scoreFocus.focusedName === name;

  useEffect(() => {
    if (isFocused) inputRef.current.focus();
  }, [isFocused]);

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
        selectTextOnFocus
        maxLength={2}
        maxFontSizeMultiplier={1.3}
        onChangeText={(text) => scoreFocus.onChange(name, text)}
        onFocus={() => scoreFocus.onFocus(name)}
        onBlur={() => scoreFocus.onBlur(name)}
        onKeyPress={handleKeyPress}
        style={[
          tw.style('w-full h-full p-0 text-center', cellProps.isWinner ? 'text-green-900' : 'text-gray-600'),
          INPUT_STYLE,
        ]}
      />
    </ScoreCell>
  );
}
