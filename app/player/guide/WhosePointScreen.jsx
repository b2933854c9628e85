import { ListRow } from '../../../components/ListRow.jsx';
import { Page } from '../../../components/Page.jsx';
import { Section } from '../../../components/Section.jsx';
import { SITUATION_GROUPS } from '../../../utils/guide/situations.js';

export function WhosePointScreen({ navigation }) {
  return (
    <Page eyebrow="Settle it on court" title="Whose" accent="point?">
      <Section title="What was it about?">
        {SITUATION_GROUPS.map(({ id, icon, title, summary }) => (
          <ListRow
            key={id}
            icon={icon}
            title={title}
            subtitle={summary}
            onPress={() => navigation.navigate('Situations', { groupId: id })}
          />
        ))}
      </Section>
    </Page>
  );
}
