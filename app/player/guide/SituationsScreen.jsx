import { ListRow } from '../../../components/ListRow.jsx';
import { Page } from '../../../components/Page.jsx';
import { Section } from '../../../components/Section.jsx';
import { findSituationGroup } from '../../../utils/guide/situations.js';

export function SituationsScreen({ navigation, route }) {
  const { title, situations } = findSituationGroup(route.params.groupId);
  return (
    <Page eyebrow="Whose point?" title={title}>
      <Section title="What happened?">
        {situations.map(({ id, event }) => (
          <ListRow
            key={id}
            title={event}
            onPress={() => navigation.navigate('Ruling', { situationId: id })}
          />
        ))}
      </Section>
    </Page>
  );
}
