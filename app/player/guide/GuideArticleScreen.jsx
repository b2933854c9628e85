import { EmptyState } from '../../../components/EmptyState.jsx';
import { ArticleReader } from '../../../components/guide/ArticleReader.jsx';
import { ExplainerRow } from '../../../components/guide/ExplainerRow.jsx';
import { Page } from '../../../components/Page.jsx';
import { Section } from '../../../components/Section.jsx';
import { useOpenArticle } from '../../../hooks/guide/useOpenArticle.js';
import { findArticle } from '../../../utils/guide/articles.js';
import { formatArticleSource } from '../../../utils/guide/sections.js';

const SCORING_ARTICLE_IDS = [
  'scoring-a-game',
  'sets-and-matches',
  'the-tiebreak',
  'short-formats',
  'changing-ends',
  'tennis-in-five-minutes',
];

export function GuideArticleScreen({ navigation, route }) {
  const article = findArticle(route.params.articleId);
  const openArticle = useOpenArticle();

  if (!article) {
    return (
      <Page title="Tennis" accent="guide">
        <EmptyState
          icon="book"
          title="This article isn’t in the guide"
          message="Search the guide for what you need."
          actionLabel="Open the guide"
          onAction={() => navigation.popTo('Tabs', { screen: 'Guide' })}
        />
      </Page>
    );
  }

  return (
    <Page eyebrow={formatArticleSource(article)} title={article.title}>
      <ArticleReader article={article} onOpenArticle={openArticle}>
        {SCORING_ARTICLE_IDS.includes(article.id) && (
          <Section title="Try it">
            <ExplainerRow routeName="LearnToScore" onOpen={navigation.navigate} />
          </Section>
        )}
      </ArticleReader>
    </Page>
  );
}
