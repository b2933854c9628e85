import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { AppText } from '../AppText.jsx';
import { SCORE_CELL_WIDTH } from './ScoreTable.jsx';

/** The box around one number of a score. `tiebreakPoints` is drawn as a superscript. */
export function ScoreCell({ isWinner, isFocused, hasError, tiebreakPoints = null, children }) {
  return (
    <View
      style={[
        tw.style(
          'h-13 rounded-xl border items-center justify-center',
          isWinner ? 'bg-green-50 border-green-600' : 'bg-white border-gray-400',
          hasError && 'bg-red-50 border-red-700',
          isFocused && 'border-2 border-green-700',
        ),
        { width: SCORE_CELL_WIDTH },
      ]}
    >
      {tiebreakPoints !== null && (
        <AppText
          aria-hidden
          variant="label"
          weight="bold"
          tone={isWinner ? 'green' : 'secondary'}
          allowFontScaling={false}
          style={tw`absolute top-0.5 right-1`}
        >
          {tiebreakPoints}
        </AppText>
      )}
      {children}
    </View>
  );
}
