import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { SECTIONS } from '../../utils/guide/sections.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { IconTile } from '../IconTile.jsx';

export function SectionGrid({ onOpen }) {
  return (
    <View style={tw`flex-row flex-wrap gap-2.5`}>
      {Object.entries(SECTIONS).map(([section, { title, summary, icon }]) => (
        <Card key={section} onPress={() => onOpen(section)} style={tw`grow w-2/5`}>
          <IconTile icon={icon} />
          <AppText variant="strong" style={tw`mt-2`}>
            {title}
          </AppText>
          <AppText variant="caption">{summary}</AppText>
        </Card>
      ))}
    </View>
  );
}
