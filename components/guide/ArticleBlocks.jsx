import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { AppText } from '../AppText.jsx';
import { ArticleTable } from './ArticleTable.jsx';
import { FIGURES } from './figures/index.js';
import { RichText } from './RichText.jsx';

function ArticleParagraph({ block, onLinkPress }) {
  return <RichText tokens={block.tokens} onLinkPress={onLinkPress} />;
}

function ArticleList({ block, onLinkPress }) {
  return (
    <View role="list" style={tw`gap-2`}>
      {block.items.map((item, index) => (
        <View key={index} role="listitem" style={tw`flex-row gap-1.5`}>
          <AppText
            variant="reading"
            weight="bold"
            aria-hidden={!block.ordered}
            style={tw`min-w-4 text-green-700`}
          >
            {block.ordered ? `${block.start + index}.` : '•'}
          </AppText>
          <RichText tokens={item.tokens} onLinkPress={onLinkPress} style={tw`flex-1`} />
        </View>
      ))}
    </View>
  );
}

function ArticleFigure({ block }) {
  const Figure = FIGURES[block.figureId];
  return (
    <View style={tw`gap-1.5`}>
      <Figure />
      <AppText variant="caption">{block.caption}</AppText>
    </View>
  );
}

const BLOCK_COMPONENTS = {
  paragraph: ArticleParagraph,
  list: ArticleList,
  table: ArticleTable,
  figure: ArticleFigure,
};

export function ArticleBlocks({ blocks, onLinkPress }) {
  return blocks.map((block, index) => {
    const Block = BLOCK_COMPONENTS[block.type];
    return <Block key={index} block={block} onLinkPress={onLinkPress} />;
  });
}
