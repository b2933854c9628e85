import { CommandFeedback } from '../../components/CommandFeedback.jsx';
import { SwitchRow } from '../../components/forms/SwitchRow.jsx';
import { useMember } from '../../context/AccountContext.js';
import { MATCH_TIEBREAK_POINTS } from '../../functions/domain/score.js';
import { useCommand } from '../../hooks/useCommand.js';

export function MatchTiebreakSwitch() {
  const { standings } = useMember();
  const setMatchTiebreak = useCommand('standings.setMatchTiebreak');
  const { isPending, variables } = setMatchTiebreak;
  return (
    <>
      <SwitchRow
        label="Allow a match tiebreak"
        hint={`First to ${MATCH_TIEBREAK_POINTS} points, in place of the third set`}
        value={isPending ? variables.allowMatchTiebreak : standings.allowMatchTiebreak}
        disabled={isPending}
        onChange={(allowMatchTiebreak) => setMatchTiebreak.mutate({ allowMatchTiebreak })}
      />
      <CommandFeedback commands={[setMatchTiebreak]} />
    </>
  );
}
