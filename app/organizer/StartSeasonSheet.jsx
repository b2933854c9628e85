import { ConfirmSheet } from '../../components/ConfirmSheet.jsx';
import { Summary } from '../../components/Summary.jsx';
import { formatDateWithYear } from '../../functions/domain/timeLabels.js';
import { useCommand } from '../../hooks/useCommand.js';

export function StartSeasonSheet({ season, onClose }) {
  const startSeason = useCommand('standings.startSeason', { onSuccess: onClose });
  return (
    <ConfirmSheet
      title={`Start ${season.name}?`}
      command={startSeason}
      confirmLabel="Start season"
      onConfirm={() => startSeason.mutate({ seasonId: season.id })}
      onClose={onClose}
    >
      <Summary
        rows={[
          { icon: 'calendar', text: `Runs from today to ${formatDateWithYear(season.endDate)}` },
          { icon: 'refresh', text: 'Everyone starts at zero points' },
          { icon: 'podium', text: 'The ladders carry over' },
        ]}
      />
    </ConfirmSheet>
  );
}
