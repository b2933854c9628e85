import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { useMember } from '../../context/AccountContext.js';
import { isFixturePlayer } from '../../functions/domain/bracket.js';
import { getPlayerId, getSide } from '../../functions/domain/matches.js';
import { formatScore } from '../../functions/domain/score.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { Icon } from '../Icon.jsx';
import { Pill } from '../Pill.jsx';

const STATUS_LABELS = {
  waiting: { label: 'Waiting', tone: 'secondary' },
  bye: { label: 'Goes through', tone: 'secondary' },
  scheduled: { label: 'To play', tone: 'warning' },
  played: { label: 'Finished', tone: 'green' },
  disputed: { label: 'Disputed', tone: 'error' },
  void: { label: 'Voided', tone: 'error' },
};
const CANCELLED_LABEL = { label: 'Not played', tone: 'secondary' };

function describeSide({ tournament, fixture, getPlayerName }, side) {
  const playerId = getPlayerId(fixture, side);
  if (fixture.byeSide === side) return { name: 'Bye', isBye: true };
  if (!playerId) return { name: 'To be decided' };
  return {
    name: getPlayerName(playerId),
    seed: tournament.entries.find(({ userId }) => userId === playerId).seed,
    isWinner: fixture.winnerId === playerId,
  };
}

const formatSpokenSide = ({ name, seed, isWinner }) =>
  [name, seed && `seed ${seed}`, isWinner && 'winner'].filter(Boolean).join(', ');

function SideRow({ name, seed, isWinner, isBye }) {
  return (
    <View style={tw`flex-1 flex-row items-center gap-1.5 px-2.5 border-b border-gray-100`}>
      <AppText variant="label" tone="secondary" style={tw`min-w-4 text-center`}>
        {seed}
      </AppText>
      {isBye ? (
        <Pill label={name} tone="gray" style={tw`py-0.5`} />
      ) : (
        <AppText
          variant="caption"
          tone={seed ? 'default' : 'muted'}
          weight={isWinner ? 'bold' : 'regular'}
          numberOfLines={2}
          style={tw`flex-1 leading-4`}
        >
          {name}
        </AppText>
      )}
      {isWinner && <Icon name="checkmark-circle" size={16} />}
    </View>
  );
}

/** Fills its parent's height. */
export function FixtureCell({ tournament, fixture, roundName, onPress }) {
  const { userId, getPlayerName } = useMember();
  const [sideA, sideB] = ['a', 'b'].map((side) => describeSide({ tournament, fixture, getPlayerName }, side));
  const isCancelled = tournament.status === 'cancelled' && !fixture.winnerId;
  const status = isCancelled ? CANCELLED_LABEL : STATUS_LABELS[fixture.status];
  const score =
    fixture.matchId && fixture.winnerId ? formatScore(fixture, getSide(fixture, fixture.winnerId)) : null;
  const pairing = `${roundName}, match ${fixture.slot}: ${formatSpokenSide(sideA)} against ${formatSpokenSide(sideB)}`;

  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={[pairing, status.label, score].filter(Boolean).join('. ')}
      tone={isFixturePlayer(fixture, userId) ? 'selected' : 'white'}
      onPress={onPress}
      style={tw`flex-1 p-0`}
    >
      <SideRow {...sideA} />
      <SideRow {...sideB} />
      <View style={tw`flex-row items-center gap-1 px-2.5 py-1.5`}>
        <AppText variant="label" tone={status.tone} style={tw`grow`}>
          {status.label}
        </AppText>
        <AppText variant="label" weight="bold" numberOfLines={1} adjustsFontSizeToFit style={tw`shrink`}>
          {score}
        </AppText>
        {Boolean(onPress) && <Icon name="chevron-forward" size={14} />}
      </View>
    </Card>
  );
}
