import { AppText } from '../../components/AppText.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Page } from '../../components/Page.jsx';
import { PageList } from '../../components/PageList.jsx';
import { tw } from '../../constants/tw.js';
import { useMember } from '../../context/AccountContext.js';
import { formatPlayerCount } from '../../utils/standingsLabels.js';

const NO_CLASS = { id: null, name: 'No class' };

export function LadderEditorScreen({ navigation }) {
  const { standings, queries } = useMember();

  function openClass(classId) {
    if (classId) navigation.navigate('ClassLadder', { classId });
    else navigation.navigate('UnplacedPlayers');
  }

  return (
    <Page eyebrow="Organizer" title="Ladders" queries={queries} isScrollable={false}>
      <PageList
        queries={queries}
        data={[...standings.classes, NO_CLASS]}
        keyExtractor={({ id }) => String(id)}
        ListHeaderComponent={
          <AppText tone="secondary" style={tw`mb-3`}>
            Open a class to set its order, or to move its players to another class.
          </AppText>
        }
        renderItem={({ item: { id, name } }) => (
          <ListRow
            icon={id ? 'podium' : 'people'}
            title={name}
            subtitle={formatPlayerCount(standings, id)}
            onPress={() => openClass(id)}
          />
        )}
      />
    </Page>
  );
}
