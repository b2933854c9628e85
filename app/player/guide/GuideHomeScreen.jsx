import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { AppText } from '../../../components/AppText.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { SearchField } from '../../../components/forms/SearchField.jsx';
import { AnswerCard } from '../../../components/guide/AnswerCard.jsx';
import { ArticleRow } from '../../../components/guide/ArticleRow.jsx';
import { SectionGrid } from '../../../components/guide/SectionGrid.jsx';
import { Page } from '../../../components/Page.jsx';
import { Section } from '../../../components/Section.jsx';
import { useOpenArticle } from '../../../hooks/guide/useOpenArticle.js';
import { findArticle } from '../../../utils/guide/articles.js';
import { searchGuide } from '../../../utils/guide/search.js';
import { ExplainerRow } from '../../../components/guide/ExplainerRow.jsx';

const STARTER_ARTICLES = ['tennis-in-five-minutes', 'first-match', 'how-upcourt-works'].map(findArticle);

// The first search builds the index, which would otherwise delay the first keystroke.
const buildSearchIndex = () => searchGuide('');

export function GuideHomeScreen({ navigation }) {
  const openArticle = useOpenArticle();
  const scrollRef = useRef(null);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const results = useMemo(() => (query === '' ? null : searchGuide(query)), [query]);

  function changeSearchText(text) {
    setSearchText(text);
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  function openSection(section) {
    if (section === 'glossary') navigation.navigate('Glossary');
    else navigation.navigate('GuideSection', { section });
  }

  return (
    <Page
      eyebrow="Works without a connection"
      title="Tennis"
      accent="guide"
      scrollRef={scrollRef}
      headerContent={
        <SearchField
          label="Search the guide"
          placeholder="Try “let” or “ball hits the post”"
          maxLength={100}
          value={searchText}
          onChange={changeSearchText}
          onFocus={buildSearchIndex}
        />
      }
    >
      {results === null && (
        <>
          <SectionGrid onOpen={openSection} />
          <Section title="Settle it on court">
            <ExplainerRow routeName="WhosePoint" onOpen={navigation.navigate} />
            <ExplainerRow routeName="LearnToScore" onOpen={navigation.navigate} />
          </Section>
          <Section title="Start here">
            {STARTER_ARTICLES.map((article) => (
              <ArticleRow key={article.id} article={article} onOpen={openArticle} />
            ))}
          </Section>
        </>
      )}
      {results?.length > 0 && (
        <>
          <AppText variant="caption" accessibilityLiveRegion="polite">
            {results.length === 1 ? '1 answer' : `${results.length} answers, best first`}
          </AppText>
          {results.map((article) => (
            <AnswerCard key={article.id} article={article} showsSection onOpen={openArticle} />
          ))}
        </>
      )}
      {results?.length === 0 && (
        <>
          <EmptyState
            icon="search"
            title="Nothing matches that"
            message="Try one or two words, such as “tiebreak” or “foot fault”."
          />
          <Section title="Where to look">
            <ExplainerRow routeName="WhosePoint" onOpen={navigation.navigate} />
            <SectionGrid onOpen={openSection} />
          </Section>
        </>
      )}
    </Page>
  );
}
