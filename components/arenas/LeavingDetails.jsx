import { useMember } from '../../context/AccountContext.js';
import { ListRow } from '../ListRow.jsx';
import { Notice } from '../Notice.jsx';
import { SuccessorField } from './SuccessorField.jsx';

const CONSEQUENCES = [
  { icon: 'podium', title: 'You leave the rankings', subtitle: 'Your opponents keep their points.' },
  { icon: 'calendar', title: 'Your plans are cancelled', subtitle: 'Open challenges and future bookings.' },
  { icon: 'trophy', title: 'You withdraw from tournaments', subtitle: 'A drawn match becomes a walkover.' },
];

/** What leaving the arena does, and the successor picker. `succession` comes from useSuccession. */
export function LeavingDetails({ succession }) {
  const arena = useMember()?.arena;
  if (!arena) return null;
  return (
    <>
      {succession.isRequired && (
        <SuccessorField
          candidates={succession.candidates}
          value={succession.successorId}
          onChange={succession.selectSuccessor}
        />
      )}
      {arena.memberCount === 1 && (
        <Notice tone="warning" message={`You’re the last member, so ${arena.name} will close for good.`} />
      )}
      {CONSEQUENCES.map((consequence) => (
        <ListRow key={consequence.title} {...consequence} />
      ))}
    </>
  );
}
