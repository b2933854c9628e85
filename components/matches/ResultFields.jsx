import { View } from 'react-native';
import { useMember } from '../../context/AccountContext.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { ChoiceField } from '../forms/ChoiceField.jsx';
import { FormField } from '../forms/FormField.jsx';
import { Notice } from '../Notice.jsx';
import { ScoreEditor } from './ScoreEditor.jsx';

const FRIENDLY_ENDING_OPTIONS = [
  { value: 'played', label: 'Played' },
  { value: 'retired', label: 'Retired' },
];
const ENDING_OPTIONS = [...FRIENDLY_ENDING_OPTIONS, { value: 'walkover', label: 'Walkover' }];

const LOSER_LABELS = { retired: 'Who retired?', walkover: 'Who didn’t play?' };

const HINTS = {
  played: 'Enter each set from the top row down. Boxes for a tiebreak or a third set appear when needed.',
  retired: 'Enter the score when play stopped. The last set can be unfinished.',
  walkover: 'A walkover is a match that never started.',
};

const GUIDE_LINKS = {
  games: { articleId: 'sets-and-matches', label: 'How sets are scored' },
  tiebreak: { articleId: 'the-tiebreak', label: 'How a tiebreak works' },
  'match-tiebreak': { articleId: 'short-formats', label: 'How a match tiebreak works' },
};

/** Every field of `resultForm`, with its score error. `playerIds` is in row order. */
export function ResultFields({ resultForm, playerIds, isFriendly, allowMatchTiebreak, onOpenArticle }) {
  const { getPlayerName } = useMember();
  const { control, values, visibleIssue, outcome } = resultForm;
  const guideLink = visibleIssue && GUIDE_LINKS[visibleIssue.topic];
  const playerOptions = [
    { value: 'a', label: getPlayerName(playerIds[0]) },
    { value: 'b', label: getPlayerName(playerIds[1]) },
  ];

  return (
    <>
      <FormField
        control={control}
        name="ending"
        component={ChoiceField}
        label="How did it end?"
        options={isFriendly ? FRIENDLY_ENDING_OPTIONS : ENDING_OPTIONS}
      />
      {values.ending !== 'played' && (
        <FormField
          control={control}
          name="loserSide"
          component={ChoiceField}
          label={LOSER_LABELS[values.ending]}
          options={playerOptions}
        />
      )}
      {values.ending !== 'walkover' && (
        <ScoreEditor resultForm={resultForm} playerIds={playerIds} allowMatchTiebreak={allowMatchTiebreak} />
      )}
      {!visibleIssue && !outcome && <AppText variant="caption">{HINTS[values.ending]}</AppText>}
      {visibleIssue && (
        <View>
          <Notice tone="error" message={visibleIssue.message} />
          <Button
            variant="text"
            icon="book-outline"
            isCompact
            label={guideLink.label}
            onPress={() => onOpenArticle(guideLink.articleId)}
          />
        </View>
      )}
    </>
  );
}
