import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { AnswerCard } from '../../../components/guide/AnswerCard.jsx';
import { LetterIndex } from '../../../components/guide/LetterIndex.jsx';
import { Page } from '../../../components/Page.jsx';
import { PageList } from '../../../components/PageList.jsx';
import { Section } from '../../../components/Section.jsx';
import { tw } from '../../../constants/tw.js';
import { useOpenArticle } from '../../../hooks/guide/useOpenArticle.js';
import { listSectionArticles } from '../../../utils/guide/articles.js';
import { GLOSSARY_LETTERS, GLOSSARY_ROWS } from '../../../utils/guide/glossaryIndex.js';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

function GlossaryRow({ row }) {
  const openArticle = useOpenArticle();
  if (row.article) return <AnswerCard article={row.article} onOpen={openArticle} />;
  return (
    <View style={tw`pt-2`}>
      <Section title={row.letter} />
    </View>
  );
}

const renderRow = ({ item }) => <GlossaryRow row={item} />;
const getRowType = (row) => (row.article ? 'entry' : 'heading');

export function GlossaryScreen() {
  const listRef = useRef(null);
  const [activeLetter, setActiveLetter] = useState(GLOSSARY_LETTERS[0]);

  // A letter stays active while it is visible, because the last ones cannot scroll to the top.
  const updateActiveLetter = useCallback(({ viewableItems }) => {
    const visibleLetters = viewableItems.map(({ item }) => item.letter);
    setActiveLetter((letter) => (visibleLetters.includes(letter) ? letter : (visibleLetters[0] ?? letter)));
  }, []);

  async function scrollToLetter(letter) {
    const index = GLOSSARY_ROWS.findIndex((row) => row.letter === letter);
    await listRef.current.scrollToIndex({ index, animated: false });
    // scrollToIndex stops short of the bottom padding, which would leave the last entries under the tab bar.
    const list = listRef.current;
    list?.scrollToOffset({ offset: list.getFirstItemOffset() + list.getLayout(index).y, animated: false });
    setActiveLetter(letter);
  }

  return (
    <Page
      eyebrow={`Guide · ${listSectionArticles('glossary').length} terms`}
      title="Glossary"
      isScrollable={false}
      headerContent={
        <LetterIndex letters={GLOSSARY_LETTERS} activeLetter={activeLetter} onSelect={scrollToLetter} />
      }
    >
      <PageList
        ref={listRef}
        data={GLOSSARY_ROWS}
        renderItem={renderRow}
        getItemType={getRowType}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={updateActiveLetter}
      />
    </Page>
  );
}
