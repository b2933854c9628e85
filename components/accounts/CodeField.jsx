import { useRef } from 'react';
import { OtpInput } from 'react-native-otp-entry';
import { FONT_FAMILIES } from '../../constants/fonts.js';
import { palette } from '../../constants/palette.js';
import { tw } from '../../constants/tw.js';
import { CODE_LENGTH } from '../../functions/domain/signIn.js';
import { readCodeInput } from '../../utils/codeInput.js';
import { FieldFrame } from '../forms/FieldFrame.jsx';

const LABEL = 'Sign-in code';

/** OtpInput is uncontrolled, so clear the field by changing its `key`. */
export function CodeField({ value, onChange, error, hint }) {
  const inputRef = useRef(null);

  // OtpInput's own handler and `maxLength` would reject or truncate a pasted '123 456'.
  function handleChangeText(text) {
    const code = readCodeInput(text, value);
    inputRef.current.setValue(code);
    if (code !== value) onChange(code);
  }

  return (
    <FieldFrame label={LABEL} hint={hint} error={error}>
      <OtpInput
        ref={inputRef}
        numberOfDigits={CODE_LENGTH}
        hideStick
        focusColor={error ? palette.red[700] : palette.green[700]}
        textProps={{ maxFontSizeMultiplier: 1.3 }}
        textInputProps={{ 'aria-label': LABEL, maxLength: undefined, onChangeText: handleChangeText }}
        theme={{
          containerStyle: tw`gap-1.5`,
          pinCodeContainerStyle: tw.style(
            'flex-1 h-15 bg-white',
            error ? 'border-red-700' : 'border-gray-400',
          ),
          focusedPinCodeContainerStyle: tw`border-2`,
          pinCodeTextStyle: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, color: palette.green[900] },
        }}
      />
    </FieldFrame>
  );
}
