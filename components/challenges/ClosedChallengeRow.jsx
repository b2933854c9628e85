import { useMember } from '../../context/AccountContext.js';
import { getChallengeStatus } from '../../functions/domain/challenges.js';
import { getOpponentId } from '../../functions/domain/matches.js';
import { getLocalDate } from '../../functions/domain/time.js';
import { formatDateWithYear } from '../../functions/domain/timeLabels.js';
import { CLOSED_CHALLENGE_PILLS } from '../../utils/challengeLabels.js';
import { Avatar } from '../Avatar.jsx';
import { ListRow } from '../ListRow.jsx';
import { Pill } from '../Pill.jsx';

export function ClosedChallengeRow({ challenge, now, onPress }) {
  const { userId, timezone, getPlayerName } = useMember();
  const opponentName = getPlayerName(getOpponentId(challenge, userId));
  const dateLabel = formatDateWithYear(getLocalDate(challenge.createdAt, timezone));
  return (
    <ListRow
      leading={<Avatar name={opponentName} />}
      title={opponentName}
      subtitle={`${challenge.challengerId === userId ? 'Sent' : 'Received'} ${dateLabel}`}
      trailing={<Pill {...CLOSED_CHALLENGE_PILLS[getChallengeStatus(challenge, now)]} />}
      onPress={onPress}
    />
  );
}
