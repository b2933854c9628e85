import { AppText } from '../../components/AppText.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Page } from '../../components/Page.jsx';
import { useMember } from '../../context/AccountContext.js';
import { formatPlayerCount } from '../../utils/standingsLabels.js';

export function LadderEditorScreen({ navigation }) {
  const { standings, queries } = useMember();
  return (
    <Page eyebrow="Organizer" title="Ladders" queries={queries}>
      <AppText tone="secondary">
        Open a class to set its order, or to move its players to another class.
      </AppText>
      {standings.classes.map(({ id, name }) => (
        <ListRow
          key={id}
          icon="podium"
          title={name}
          subtitle={formatPlayerCount(standings, id)}
          onPress={() => navigation.navigate('ClassLadder', { classId: id })}
        />
      ))}
      <ListRow
        icon="people"
        title="No class"
        subtitle={formatPlayerCount(standings, null)}
        onPress={() => navigation.navigate('UnplacedPlayers')}
      />
    </Page>
  );
}
