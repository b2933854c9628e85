import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button.jsx';
import { PhoneRow } from '../../../components/challenges/PhoneRow.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { useMember } from '../../../context/AccountContext.js';
import { getOpponentId } from '../../../functions/domain/matches.js';
import { getFirstName } from '../../../functions/domain/text.js';
import { formatDateTime } from '../../../functions/domain/timeLabels.js';
import { useOpponentPhone } from '../../../hooks/matches/useChallenges.js';
import { ChallengeCourts } from '../book/ChallengeCourts.jsx';

export function AcceptedChallenge({ challenge }) {
  const navigation = useNavigation();
  const { userId, timezone, getPlayerName } = useMember();
  const phone = useOpponentPhone(challenge);
  return (
    <>
      {Boolean(phone) && (
        <PhoneRow name={getFirstName(getPlayerName(getOpponentId(challenge, userId)))} phone={phone} />
      )}
      <ChallengeCourts challenge={challenge} />
      <Notice
        icon="hourglass"
        message={`Play and post the result by ${formatDateTime(challenge.playBy, timezone)}.`}
      />
      <Button
        label="Post result"
        onPress={() => navigation.navigate('ResultEntry', { challengeId: challenge.id })}
      />
    </>
  );
}
