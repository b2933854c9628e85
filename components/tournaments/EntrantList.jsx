import { useMember } from '../../context/AccountContext.js';
import { AppText } from '../AppText.jsx';
import { Avatar } from '../Avatar.jsx';
import { ListRow } from '../ListRow.jsx';
import { Section } from '../Section.jsx';

export function EntrantList({ entries }) {
  const { userId: viewerId, getPlayerName } = useMember();
  return (
    <Section title="Entries">
      {entries.length === 0 && <AppText tone="muted">Nobody has entered.</AppText>}
      {entries.map(({ userId }) => {
        const name = getPlayerName(userId);
        const isViewer = userId === viewerId;
        return (
          <ListRow
            key={userId}
            tone={isViewer ? 'selected' : 'white'}
            leading={<Avatar name={name} size={32} isViewer={isViewer} />}
            title={isViewer ? `${name} · You` : name}
          />
        );
      })}
    </Section>
  );
}
