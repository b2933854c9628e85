import { ListRow } from '../../components/ListRow.jsx';
import { Page } from '../../components/Page.jsx';
import { ClassList } from '../../components/standings/ClassList.jsx';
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
      <ClassList
        queries={queries}
        classes={[...standings.classes, NO_CLASS]}
        hint="Open a class to set its order, or to move its players to another class."
        renderClass={({ id, name }) => (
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
