import { useMemo, useState } from 'react';
import { tw } from '../../constants/tw.js';
import { parseArticleBody } from '../../utils/guide/articleBody.js';
import { findArticle, getShortAnswer } from '../../utils/guide/articles.js';
import { preventScoreWrapping } from '../../utils/guide/typography.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { Section } from '../Section.jsx';
import { ArticleBlocks } from './ArticleBlocks.jsx';
import { ArticleRow } from './ArticleRow.jsx';
import { TermSheet } from './TermSheet.jsx';

/** `children` appear between the body and "Read next". */
export function ArticleReader({ article, onOpenArticle, children }) {
  const [openTerm, setOpenTerm] = useState(null);
  const { introduction, sections } = useMemo(() => parseArticleBody(article.body), [article]);

  function followLink(articleId) {
    const target = findArticle(articleId);
    const isTerm = target.section === 'glossary';
    setOpenTerm(isTerm ? target : null);
    if (!isTerm) onOpenArticle(articleId);
  }

  return (
    <>
      <Card tone="green" style={tw`gap-1`}>
        <AppText variant="eyebrow" tone="green">
          {article.section === 'glossary' ? 'Meaning' : 'In short'}
        </AppText>
        <AppText variant="reading">{preventScoreWrapping(getShortAnswer(article))}</AppText>
      </Card>
      <ArticleBlocks blocks={introduction} onLinkPress={followLink} />
      {sections.map(({ title, blocks }) => (
        <Section key={title} title={title}>
          <ArticleBlocks blocks={blocks} onLinkPress={followLink} />
        </Section>
      ))}
      {children}
      <Section title="Read next">
        {article.related.map((articleId) => (
          <ArticleRow key={articleId} article={findArticle(articleId)} onOpen={onOpenArticle} />
        ))}
      </Section>
      {openTerm && (
        <TermSheet
          term={openTerm}
          currentArticleId={article.id}
          onLinkPress={followLink}
          onClose={() => setOpenTerm(null)}
        />
      )}
    </>
  );
}
