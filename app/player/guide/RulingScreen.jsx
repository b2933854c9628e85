import { Button } from '../../../components/Button.jsx';
import { ArticleRow } from '../../../components/guide/ArticleRow.jsx';
import { RulingCard } from '../../../components/guide/RulingCard.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Page } from '../../../components/Page.jsx';
import { Section } from '../../../components/Section.jsx';
import { useOpenArticle } from '../../../hooks/guide/useOpenArticle.js';
import { findArticle } from '../../../utils/guide/articles.js';
import { findSituation } from '../../../utils/guide/situations.js';

export function RulingScreen({ navigation, route }) {
  const situation = findSituation(route.params.situationId);
  const openArticle = useOpenArticle();

  return (
    <Page eyebrow="Whose point?" title="The" accent="ruling">
      <RulingCard situation={situation} />
      {Boolean(situation.exception) && <Notice message={situation.exception} />}
      <Section title="More on this rule">
        <ArticleRow article={findArticle(situation.articleId)} onOpen={openArticle} />
      </Section>
      <Button
        variant="secondary"
        label="Settle another point"
        onPress={() => navigation.popTo('WhosePoint')}
      />
    </Page>
  );
}
