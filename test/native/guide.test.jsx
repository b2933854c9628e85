import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Text as SvgText } from 'react-native-svg';
import { getArticleIcon } from '../../components/guide/articleIcons.js';
import { ArticleReader } from '../../components/guide/ArticleReader.jsx';
import { FIGURES } from '../../components/guide/figures/index.js';
import { CANVAS_WIDTH } from '../../components/guide/figures/parts/Canvas.jsx';
import { PAGE_PADDING } from '../../constants/layout.js';
import { ARTICLES, findArticle, getShortAnswer } from '../../utils/guide/articles.js';
import { SITUATION_GROUPS } from '../../utils/guide/situations.js';

// The real icon loads its font asynchronously, after a synchronous test has ended.
jest.mock('../../components/Icon.jsx', () => ({ Icon: 'Icon' }));
jest.useFakeTimers();

const MIN_SCREEN_WIDTH = 320;

function renderArticle(articleId) {
  const onOpenArticle = jest.fn();
  render(<ArticleReader article={findArticle(articleId)} onOpenArticle={onOpenArticle} />, {
    wrapper: SafeAreaProvider,
  });
  return onOpenArticle;
}

// A string outside a Text element does not count, because a phone cannot render it.
function getRenderedText(node, parentType) {
  if (typeof node === 'string') return parentType === 'Text' ? node : '';
  const children = Array.isArray(node) ? node : (node.children ?? []);
  return children.map((child) => getRenderedText(child, node.type)).join('');
}

// Strips the Markdown without marked, so that the expectation does not depend on the code under test.
const stripMarkdown = (body) =>
  body.replace(/^\|[-| :]+\|$|^## |!?\[(?=[^\]]*\]\()|\]\([^)]+\)|\*\*|\|/gm, '').replace(/^- /gm, '•');

const removeWhitespace = (text) => text.replace(/[\s\u2060]/g, '');

describe('articles', () => {
  it.each(ARTICLES)('renders the whole text of $id', ({ id, body }) => {
    renderArticle(id);
    expect(removeWhitespace(getRenderedText(screen.toJSON()))).toContain(
      removeWhitespace(stripMarkdown(body)),
    );
  });

  it('shows the meaning of a glossary term without leaving the article', async () => {
    const onOpenArticle = renderArticle('court-and-net');
    fireEvent.press(screen.getByRole('link', { name: 'baseline' }));
    expect(await screen.findByText(getShortAnswer(findArticle('glossary-baseline')))).toBeOnTheScreen();
    expect(onOpenArticle).not.toHaveBeenCalled();
  });

  it('opens a linked article', () => {
    const onOpenArticle = renderArticle('court-and-net');
    fireEvent.press(screen.getByRole('link', { name: 'a ball off the post' }));
    expect(onOpenArticle).toHaveBeenCalledWith('good-returns');
  });

  it('names only icons that exist', () => {
    const icons = [...ARTICLES.map(getArticleIcon), ...SITUATION_GROUPS.map(({ icon }) => icon)];
    expect(icons.filter((icon) => !Object.hasOwn(glyphMap, icon))).toEqual([]);
  });
});

describe('figures', () => {
  it('has exactly the figures that the articles link to', () => {
    const linkedIds = ARTICLES.flatMap(({ body }) =>
      [...body.matchAll(/\(figure:([^)]+)\)/g)].map(([, id]) => id),
    );
    expect(new Set(linkedIds)).toEqual(new Set(Object.keys(FIGURES)));
  });

  describe.each(Object.entries(FIGURES))('%s', (_, Figure) => {
    it('has a text description', () => {
      render(<Figure />);
      expect(screen.getByRole('img')).toHaveAccessibleName(/^(?!.*(undefined|NaN)).{80,}/);
    });

    it('draws its text at 12 points or more on the narrowest screen', () => {
      render(<Figure />);
      const scale = (MIN_SCREEN_WIDTH - 2 * PAGE_PADDING) / CANVAS_WIDTH;
      const fontSizes = screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.fontSize * scale);
      expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(12);
    });
  });
});
