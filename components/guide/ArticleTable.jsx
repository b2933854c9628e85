import { ScrollView, useWindowDimensions, View } from 'react-native';
import { PAGE_PADDING } from '../../constants/layout.js';
import { tw } from '../../constants/tw.js';
import { Card } from '../Card.jsx';
import { RichText } from './RichText.jsx';

const MIN_TABLE_WIDTH = 280;
const PADDING_CHARACTERS = 2;
const PREFERRED_LINE_COUNT = 2.5;

// In characters: the longest word must fit on a line, and long cells should not wrap into a tall strip.
function estimateCellWidth({ tokens }) {
  const text = tokens.map((token) => token.text).join('');
  const wordLengths = text.split(' ').map((word) => word.length);
  return PADDING_CHARACTERS + Math.max(...wordLengths, text.length / PREFERRED_LINE_COUNT);
}

function Table({ block, width, onLinkPress }) {
  const rows = [block.header, ...block.rows];
  const columnWeights = block.header.map((_, columnIndex) =>
    Math.max(...rows.map((cells) => estimateCellWidth(cells[columnIndex]))),
  );

  return (
    <Card role="table" style={[tw`p-0 border-gray-200`, { width }]}>
      {rows.map((cells, rowIndex) => (
        <View
          key={rowIndex}
          role="row"
          style={tw.style('flex-row px-2', rowIndex === 0 ? 'bg-green-50' : 'border-t border-gray-200')}
        >
          {cells.map((cell, columnIndex) => (
            <View
              key={columnIndex}
              role={cell.header ? 'columnheader' : 'cell'}
              style={[tw`px-1 py-2.5`, { flex: columnWeights[columnIndex] }]}
            >
              <RichText
                tokens={cell.tokens}
                variant="body"
                weight={cell.header ? 'bold' : 'regular'}
                tone={cell.header ? 'green' : 'default'}
                onLinkPress={onLinkPress}
              />
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

/** With enlarged text, the table widens and scrolls sideways instead of breaking words. */
export function ArticleTable(tableProps) {
  const { width, fontScale } = useWindowDimensions();
  const requiredWidth = MIN_TABLE_WIDTH * fontScale;
  if (requiredWidth <= width - 2 * PAGE_PADDING) return <Table {...tableProps} />;
  return (
    <ScrollView horizontal>
      <Table {...tableProps} width={requiredWidth} />
    </ScrollView>
  );
}
