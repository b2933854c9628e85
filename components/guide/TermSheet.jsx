import { parseArticleBody } from '../../utils/guide/articleBody.js';
import { findArticle, getShortAnswer } from '../../utils/guide/articles.js';
import { preventScoreWrapping } from '../../utils/guide/typography.js';
import { AppText } from '../AppText.jsx';
import { BottomSheet } from '../BottomSheet.jsx';
import { ArticleBlocks } from './ArticleBlocks.jsx';
import { ArticleRow } from './ArticleRow.jsx';

/** Shows the glossary entry `term` over the article `currentArticleId`. */
export function TermSheet({ term, currentArticleId, onLinkPress, onClose }) {
  const [mainArticleId] = term.related;
  return (
    <BottomSheet title={term.title} onClose={onClose}>
      <AppText variant="reading">{preventScoreWrapping(getShortAnswer(term))}</AppText>
      <ArticleBlocks blocks={parseArticleBody(term.body).introduction} onLinkPress={onLinkPress} />
      {mainArticleId !== currentArticleId && (
        <ArticleRow article={findArticle(mainArticleId)} onOpen={onLinkPress} />
      )}
    </BottomSheet>
  );
}
