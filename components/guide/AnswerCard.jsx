import { View } from 'react-native';
import { palette } from '../../constants/palette.js';
import { tw } from '../../constants/tw.js';
import { getShortAnswer } from '../../utils/guide/articles.js';
import { SECTIONS } from '../../utils/guide/sections.js';
import { preventScoreWrapping } from '../../utils/guide/typography.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { Icon } from '../Icon.jsx';
import { Pill } from '../Pill.jsx';

/** An article's title and short answer, so that most questions are settled without opening it. */
export function AnswerCard({ article, showsSection = false, onOpen }) {
  return (
    <Card onPress={() => onOpen(article.id)} style={tw`gap-1`}>
      <View style={tw`flex-row items-center gap-2`}>
        <AppText variant="strong" style={tw`flex-1`}>
          {article.title}
        </AppText>
        {showsSection ? (
          <Pill
            label={SECTIONS[article.section].title}
            tone={article.section === 'rules' ? 'green' : 'gray'}
          />
        ) : (
          <Icon name="chevron-forward" size={18} color={palette.gray[500]} />
        )}
      </View>
      <AppText tone="secondary">{preventScoreWrapping(getShortAnswer(article))}</AppText>
    </Card>
  );
}
