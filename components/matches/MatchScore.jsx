import { useMember } from '../../context/AccountContext.js';
import { getSide, orientPlayerIds } from '../../functions/domain/matches.js';
import { getSetWinner, isMatchTiebreak, orientSets } from '../../functions/domain/score.js';
import { GAME_KEYS, TIEBREAK_KEYS } from '../../utils/scoreFields.js';
import { AppText } from '../AppText.jsx';
import { ScoreCell } from './ScoreCell.jsx';
import { ScoreTable } from './ScoreTable.jsx';

function getPlayerCaption({ winnerId, retired, walkover }, playerId) {
  if (playerId === winnerId) return 'Winner';
  if (walkover) return 'Didn’t play';
  return retired ? 'Retired' : null;
}

/** The players and the stored score of `match`, with the user on top if they played. */
export function MatchScore({ match }) {
  const { userId } = useMember();
  const topSide = getSide(match, userId);
  const sets = orientSets(match.sets, topSide);

  function renderCell(rowIndex, setIndex) {
    const set = sets[setIndex];
    const isWinner = getSetWinner(set) === GAME_KEYS[rowIndex];
    const points = set[TIEBREAK_KEYS[rowIndex]];
    return (
      <ScoreCell key={setIndex} isWinner={isWinner} tiebreakPoints={isMatchTiebreak(set) ? null : points}>
        <AppText variant="title" tone={isWinner ? 'green' : 'secondary'} maxFontSizeMultiplier={1.3}>
          {isMatchTiebreak(set) ? points : set[GAME_KEYS[rowIndex]]}
        </AppText>
      </ScoreCell>
    );
  }

  return (
    <ScoreTable
      playerIds={orientPlayerIds(match, topSide)}
      columnLabels={sets.map((set, setIndex) => (isMatchTiebreak(set) ? 'To 10' : `Set ${setIndex + 1}`))}
      renderCell={renderCell}
      getCaption={(playerId) => getPlayerCaption(match, playerId)}
    />
  );
}
