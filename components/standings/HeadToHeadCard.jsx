import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { useMember } from '../../context/AccountContext.js';
import { getSide } from '../../functions/domain/matches.js';
import { formatScore } from '../../functions/domain/score.js';
import { formatCount, getFirstName } from '../../functions/domain/text.js';
import { getLocalDate } from '../../functions/domain/time.js';
import { formatDateWithYear } from '../../functions/domain/timeLabels.js';
import { getOutcomeLabels } from '../../utils/matchLabels.js';
import { formatRecord } from '../../utils/standingsLabels.js';
import { AppText } from '../AppText.jsx';
import { Avatar } from '../Avatar.jsx';
import { Card } from '../Card.jsx';
import { Notice } from '../Notice.jsx';
import { Pill } from '../Pill.jsx';
import { Touchable } from '../Touchable.jsx';

function PlayerWins({ name, winCount, isViewer = false }) {
  return (
    <View accessible style={tw`flex-1 items-center`}>
      <Avatar name={name} size={48} isViewer={isViewer} />
      <AppText variant="strong" style={tw`mt-1 max-w-full text-center`}>
        {isViewer ? 'You' : getFirstName(name)}
      </AppText>
      <AppText variant="caption">{formatCount(winCount, 'win')}</AppText>
    </View>
  );
}

function ScoreRow({ match, onPress }) {
  const { userId, timezone } = useMember();
  const isWin = match.winnerId === userId && !match.walkover;
  return (
    <Touchable
      onPress={onPress}
      style={tw`flex-row items-center gap-3 min-h-12 px-3.5 py-2 border-t border-gray-100`}
    >
      <View style={tw`flex-1`}>
        <AppText variant="strong">{formatScore(match, getSide(match, userId))}</AppText>
        <AppText variant="caption">{formatDateWithYear(getLocalDate(match.postedAt, timezone))}</AppText>
      </View>
      <Pill
        tone={isWin ? 'green' : 'gray'}
        label={match.walkover ? 'Not played' : getOutcomeLabels(match, userId).summary}
      />
    </Touchable>
  );
}

/** The viewer's `record` against `opponentId`, and the scores of their latest `matches`. */
export function HeadToHeadCard({ opponentId, record, matches, onMatchPress }) {
  const { userId, getPlayerName } = useMember();
  if (matches.length === 0) return <Notice icon="tennisball" message="You haven’t played each other yet." />;
  return (
    <Card style={tw`p-0`}>
      <View style={tw`flex-row items-center gap-1 px-2 py-3.5`}>
        <PlayerWins isViewer name={getPlayerName(userId)} winCount={record.wins} />
        <View style={tw`items-center`}>
          <AppText variant="figure" maxFontSizeMultiplier={1.2} style={tw`text-green-900`}>
            {formatRecord(record)}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.2}>
            all seasons
          </AppText>
        </View>
        <PlayerWins name={getPlayerName(opponentId)} winCount={record.losses} />
      </View>
      {matches.map((match) => (
        <ScoreRow key={match.id} match={match} onPress={() => onMatchPress(match.id)} />
      ))}
    </Card>
  );
}
