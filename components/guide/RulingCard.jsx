import { View } from 'react-native';
import { palette } from '../../constants/palette.js';
import { tw } from '../../constants/tw.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { Icon } from '../Icon.jsx';
import { Pill } from '../Pill.jsx';

const OUTCOME_STYLES = {
  point: { icon: 'flag', background: 'bg-green-800', color: palette.white },
  fault: { icon: 'close', background: 'bg-red-100', color: palette.red[700] },
  replay: { icon: 'refresh', background: 'bg-yellow-100', color: palette.yellow[800] },
  'play-on': { icon: 'checkmark', background: 'bg-green-100', color: palette.green[800] },
};

export function RulingCard({ situation }) {
  const { icon, background, color } = OUTCOME_STYLES[situation.outcome];
  return (
    <Card style={tw`p-0`}>
      <View style={tw`items-center gap-2.5 px-4 py-5 border-b border-gray-100`}>
        <AppText tone="secondary" style={tw`text-center`}>
          {situation.event}
        </AppText>
        <View style={tw.style('w-16 h-16 rounded-full items-center justify-center', background)}>
          <Icon name={icon} size={32} color={color} />
        </View>
        <AppText role="heading" aria-level={2} variant="title" style={tw`text-center`}>
          {situation.ruling}
        </AppText>
        <Pill label={situation.reference} tone="gray" />
      </View>
      <AppText variant="reading" style={tw`p-4`}>
        {situation.explanation}
      </AppText>
    </Card>
  );
}
