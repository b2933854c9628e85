import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { useMember } from '../../context/AccountContext.js';
import { canChooseDecider, listVisibleSets } from '../../functions/domain/resultForm.js';
import { DECIDING_SET_INDEX, getSetWinner } from '../../functions/domain/score.js';
import { getFirstName } from '../../functions/domain/text.js';
import { GAME_KEYS, getScoreFieldName, TIEBREAK_KEYS } from '../../utils/scoreFields.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { ChoiceField } from '../forms/ChoiceField.jsx';
import { ScoreInput } from './ScoreInput.jsx';
import { ScoreTable } from './ScoreTable.jsx';

const DECIDER_OPTIONS = [
  { value: false, label: 'Full set' },
  { value: true, label: 'Match tiebreak' },
];

const DIVIDER_STYLE = tw`border-t border-gray-200 pt-3`;

/** The score inputs of `resultForm`. `playerIds` is in row order. */
export function ScoreEditor({ resultForm, playerIds, allowMatchTiebreak }) {
  const { userId, getPlayerName } = useMember();
  const { values, scoreFocus, visibleIssue } = resultForm;
  const visibleSets = listVisibleSets(values);
  const topPlayerLabel = playerIds[0] === userId ? 'Your' : `${getFirstName(getPlayerName(playerIds[0]))}’s`;

  const renderInput = ({ setIndex, set }, key, rowIndex, title, tiebreakPoints) => (
    <ScoreInput
      key={getScoreFieldName(setIndex, key)}
      name={getScoreFieldName(setIndex, key)}
      label={`${title}, ${getPlayerName(playerIds[rowIndex])}`}
      digits={values.sets[setIndex][key]}
      scoreFocus={scoreFocus}
      isWinner={visibleIssue?.setIndex !== setIndex && getSetWinner(set) === GAME_KEYS[rowIndex]}
      hasError={visibleIssue?.setIndex === setIndex}
      tiebreakPoints={tiebreakPoints}
    />
  );

  function renderGamesInput(rowIndex, setIndex) {
    const visibleSet = visibleSets[setIndex];
    const tiebreakPoints = visibleSet.set[TIEBREAK_KEYS[rowIndex]];
    return renderInput(
      visibleSet,
      GAME_KEYS[rowIndex],
      rowIndex,
      `Set ${setIndex + 1} games`,
      tiebreakPoints,
    );
  }

  function renderTiebreakRow(visibleSet) {
    if (!visibleSet.hasTiebreak) return null;
    const title = visibleSet.hasGames ? `Set ${visibleSet.setIndex + 1} tiebreak` : 'Match tiebreak';
    return (
      <View key={title} style={[tw`flex-row items-center gap-1.5`, DIVIDER_STYLE]}>
        <View style={tw`flex-1`}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption">{topPlayerLabel} points first</AppText>
        </View>
        {TIEBREAK_KEYS.map((key, rowIndex) => renderInput(visibleSet, key, rowIndex, title))}
      </View>
    );
  }

  return (
    <Card style={tw`gap-3`}>
      <ScoreTable
        playerIds={playerIds}
        columnLabels={visibleSets
          .filter(({ hasGames }) => hasGames)
          .map(({ setIndex }) => `Set ${setIndex + 1}`)}
        renderCell={renderGamesInput}
      />
      {visibleSets.slice(0, DECIDING_SET_INDEX).map(renderTiebreakRow)}
      {canChooseDecider(values, allowMatchTiebreak) && (
        <View style={DIVIDER_STYLE}>
          <ChoiceField
            label="Third set"
            options={DECIDER_OPTIONS}
            value={values.isMatchTiebreak}
            onChange={scoreFocus.onDeciderChange}
          />
        </View>
      )}
      {visibleSets.slice(DECIDING_SET_INDEX).map(renderTiebreakRow)}
    </Card>
  );
}
