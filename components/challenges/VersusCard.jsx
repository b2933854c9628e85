import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { useMember } from '../../context/AccountContext.js';
import { findEntry } from '../../functions/domain/standings.js';
import { formatOrdinal } from '../../functions/domain/text.js';
import { formatRecord } from '../../utils/standingsLabels.js';
import { AppText } from '../AppText.jsx';
import { Avatar } from '../Avatar.jsx';
import { Card } from '../Card.jsx';
import { Pill } from '../Pill.jsx';
import { Touchable } from '../Touchable.jsx';

function PlayerColumn({ playerId, roleLabel, onPress }) {
  const { userId, standings, getPlayerName } = useMember();
  const classPos = findEntry(standings, playerId)?.classPos;
  const caption = [classPos && formatOrdinal(classPos), playerId === userId ? 'you' : roleLabel]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable onPress={() => onPress(playerId)} style={tw`flex-1 items-center gap-0.5`}>
      <Avatar name={getPlayerName(playerId)} size={56} />
      <AppText variant="strong" style={tw`text-center self-stretch mt-1`}>
        {getPlayerName(playerId)}
      </AppText>
      <AppText variant="caption" style={tw`text-center`}>
        {caption}
      </AppText>
    </Touchable>
  );
}

/** The two players of a challenge. `record` is the challenger's head-to-head, or undefined while it loads. */
export function VersusCard({ challenge, record, note, pill, onPlayerPress }) {
  return (
    <Card style={tw`gap-3`}>
      <View style={tw`flex-row gap-1`}>
        <PlayerColumn playerId={challenge.challengerId} roleLabel="challenger" onPress={onPlayerPress} />
        <View accessible style={tw`items-center pt-2`}>
          <AppText variant="title" style={tw`text-green-900`}>
            {record ? formatRecord(record) : '–'}
          </AppText>
          <AppText variant="label" weight="regular" tone="muted" maxFontSizeMultiplier={1.2}>
            head to head
          </AppText>
        </View>
        <PlayerColumn playerId={challenge.challengedId} roleLabel="challenged" onPress={onPlayerPress} />
      </View>
      <View style={tw`flex-row items-center gap-2 pt-3 border-t border-gray-100`}>
        <AppText variant="caption" style={tw`flex-1`}>
          {note}
        </AppText>
        <Pill {...pill} />
      </View>
    </Card>
  );
}
