import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { useMember } from '../../context/AccountContext.js';
import { formatDateTime } from '../../functions/domain/timeLabels.js';
import { describeTournamentStatus, formatTournamentDates } from '../../utils/tournamentLabels.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { Pill } from '../Pill.jsx';

// The page header can truncate a longer name.
const MAX_HEADER_NAME_LENGTH = 36;

export function TournamentOverview({ tournament, now }) {
  const { timezone } = useMember();
  const { name, drawSize, entries, entryDeadline, entriesClosedEarly } = tournament;
  const deadlineText = entriesClosedEarly
    ? 'The organizer closed entries early'
    : `Entry deadline: ${formatDateTime(entryDeadline, timezone)}`;
  return (
    <Card style={tw`gap-0.5`}>
      {name.length > MAX_HEADER_NAME_LENGTH && (
        <AppText variant="strong" tone="green" style={tw`mb-1`}>
          {name}
        </AppText>
      )}
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 mb-1`}>
        <AppText variant="strong">{formatTournamentDates(tournament)}</AppText>
        <Pill {...describeTournamentStatus(tournament, now)} />
      </View>
      <AppText tone="secondary">{`Draw of ${drawSize} · ${entries.length} entered`}</AppText>
      <AppText tone="secondary">{deadlineText}</AppText>
    </Card>
  );
}
