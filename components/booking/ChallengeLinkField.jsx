import { useMember } from '../../context/AccountContext.js';
import { getOpponentId } from '../../functions/domain/matches.js';
import { CheckboxRow } from '../forms/CheckboxRow.jsx';

/** Selects at most one of `challenges`. `value` is its id, or null. */
export function ChallengeLinkField({ challenges, value, onChange }) {
  const { userId, getPlayerName } = useMember();
  return challenges.map((challenge) => (
    <CheckboxRow
      key={challenge.id}
      label={`For my challenge with ${getPlayerName(getOpponentId(challenge, userId))}`}
      value={challenge.id === value}
      onChange={(isChecked) => onChange(isChecked ? challenge.id : null)}
    />
  ));
}
