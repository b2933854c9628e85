import { ArticleRow } from '../../../components/guide/ArticleRow.jsx';
import { Page } from '../../../components/Page.jsx';
import { Section } from '../../../components/Section.jsx';
import { useOpenArticle } from '../../../hooks/guide/useOpenArticle.js';
import { listSectionArticles } from '../../../utils/guide/articles.js';
import { listChapters, SECTIONS } from '../../../utils/guide/sections.js';

export function GuideSectionScreen({ route }) {
  const { section } = route.params;
  const openArticle = useOpenArticle();

  return (
    <Page eyebrow={`Guide · ${listSectionArticles(section).length} articles`} title={SECTIONS[section].title}>
      {listChapters(section).map(({ title, articles }) => (
        <Section key={title} title={title}>
          {articles.map((article) => (
            <ArticleRow
              key={article.id}
              article={article}
              subtitle={article.reference ?? null}
              onOpen={openArticle}
            />
          ))}
        </Section>
      ))}
    </Page>
  );
}
