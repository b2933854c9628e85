import { View } from 'react-native';
import { palette } from '../../constants/palette.js';
import { tw } from '../../constants/tw.js';
import { useMember } from '../../context/AccountContext.js';
import { formatDateTime } from '../../functions/domain/timeLabels.js';
import { areEntriesOpen } from '../../functions/domain/tournaments.js';
import {
  describeTournamentStatus,
  formatTournamentClass,
  formatTournamentDates,
} from '../../utils/tournamentLabels.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { Icon } from '../Icon.jsx';
import { IconTile } from '../IconTile.jsx';
import { Pill } from '../Pill.jsx';

export function TournamentRow({ tournament, now, onPress }) {
  const { standings, timezone, getPlayerName } = useMember();
  const { name, status, drawSize, entries, entryDeadline, championId } = tournament;
  return (
    <Card onPress={onPress} style={tw`flex-row gap-3`}>
      <IconTile icon="trophy" />
      <View style={tw`flex-1`}>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="caption">{`${formatTournamentClass(tournament, standings)} · Draw of ${drawSize}`}</AppText>
        <AppText variant="caption">{formatTournamentDates(tournament)}</AppText>
        {areEntriesOpen(tournament, now) && (
          <AppText variant="caption">{`Enter by ${formatDateTime(entryDeadline, timezone)}`}</AppText>
        )}
        <View style={tw`flex-row flex-wrap items-center gap-2 mt-2`}>
          <Pill {...describeTournamentStatus(tournament, now)} />
          {status === 'open' && <AppText variant="label">{`${entries.length} entered`}</AppText>}
          {Boolean(championId) && (
            <AppText variant="label" style={tw`shrink`}>{`Won by ${getPlayerName(championId)}`}</AppText>
          )}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color={palette.gray[500]} style={tw`self-center`} />
    </Card>
  );
}
