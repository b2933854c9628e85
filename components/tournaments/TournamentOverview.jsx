import { tw } from '../../constants/tw.js';
import { useMember } from '../../context/AccountContext.js';
import { formatDateTime } from '../../functions/domain/timeLabels.js';
import { describeTournamentStatus, formatTournamentDates } from '../../utils/tournamentLabels.js';
import { Card } from '../Card.jsx';
import { Pill } from '../Pill.jsx';
import { Summary } from '../Summary.jsx';

export function TournamentOverview({ tournament, now }) {
  const { timezone } = useMember();
  const { drawSize, entries, entryDeadline, entriesClosedEarly } = tournament;
  const deadlineText = entriesClosedEarly
    ? 'The organizer closed entries early'
    : `Entry deadline ${formatDateTime(entryDeadline, timezone)}`;
  return (
    <Card style={tw`gap-2.5`}>
      <Pill {...describeTournamentStatus(tournament, now)} style={tw`self-start`} />
      <Summary
        rows={[
          { icon: 'calendar-outline', text: formatTournamentDates(tournament) },
          { icon: 'people-outline', text: `Draw of ${drawSize} · ${entries.length} entered` },
          { icon: 'time-outline', text: deadlineText },
        ]}
      />
    </Card>
  );
}
