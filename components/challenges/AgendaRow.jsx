import { useMember } from '../../context/AccountContext.js';
import { formatDuration } from '../../functions/domain/timeLabels.js';
import { requiresAction } from '../../utils/agenda.js';
import { Avatar } from '../Avatar.jsx';
import { ListRow } from '../ListRow.jsx';
import { Pill } from '../Pill.jsx';

export function AgendaRow({ item, now, onPress }) {
  const isActionRequired = requiresAction(item);
  return (
    <ListRow
      stripe={isActionRequired ? 'yellow' : undefined}
      leading={<Avatar name={useMember().getPlayerName(item.opponentId)} />}
      title={item.title}
      subtitle={item.subtitle}
      trailing={
        item.deadline ? (
          <Pill
            tone={isActionRequired ? 'yellow' : 'gray'}
            label={`${formatDuration(item.deadline - now)} left`}
          />
        ) : undefined
      }
      onPress={onPress}
    />
  );
}
