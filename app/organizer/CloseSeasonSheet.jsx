import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.jsx';
import { ConfirmSheet } from '../../components/ConfirmSheet.jsx';
import { Notice } from '../../components/Notice.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { Summary } from '../../components/Summary.jsx';
import { useMember } from '../../context/AccountContext.js';
import { describeRefusal } from '../../functions/domain/refusals/index.js';
import { listLadder } from '../../functions/domain/standings.js';
import { previewFinalStandings } from '../../functions/domain/standingsDraft/seasons.js';
import { formatCount } from '../../functions/domain/text.js';
import { useSeasonClosePreview } from '../../hooks/standings/useSeasons.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useToday } from '../../hooks/useToday.js';

function listWinnerRows(finalStandings) {
  const classRows = finalStandings.classes.flatMap(({ id, name }) => {
    const [winner] = listLadder(finalStandings, id);
    return winner ? [{ icon: 'podium', text: `${name}: ${winner.displayName}` }] : [];
  });
  return [{ icon: 'trophy', text: `First overall: ${finalStandings.entries[0].displayName}` }, ...classRows];
}

function ClosePreview({ openChallengeCount }) {
  const { standings } = useMember();
  const today = useToday();
  const awayCount = standings.entries.filter(({ away }) => away).length;
  const consequences = [
    openChallengeCount > 0 && `${formatCount(openChallengeCount, 'open challenge')} will be cancelled.`,
    awayCount > 0 && `${formatCount(awayCount, 'away player')} will count as back today.`,
    'The results become final. This can’t be undone.',
  ];
  return (
    <>
      <Summary rows={listWinnerRows(previewFinalStandings(standings, today))} />
      <Notice tone="warning" message={consequences.filter(Boolean).join(' ')} />
    </>
  );
}

export function CloseSeasonSheet({ season, onClose }) {
  const navigation = useNavigation();
  const previewQuery = useSeasonClosePreview(season.id);
  const closeSeason = useCommand('standings.closeSeason', { onSuccess: onClose });
  const refusal = previewQuery.error;

  function openDisputes() {
    onClose();
    navigation.navigate('OrganizerQueue');
  }

  return (
    <ConfirmSheet
      title={`Close ${season.name}?`}
      command={closeSeason}
      confirmLabel="Close season"
      isDestructive
      isConfirmDisabled={!previewQuery.data}
      onConfirm={() => closeSeason.mutate({ seasonId: season.id })}
      onClose={onClose}
    >
      {refusal ? (
        <Notice tone="error" message={describeRefusal(refusal)} />
      ) : (
        <QueryView queries={[previewQuery]} skeletonRowCount={2}>
          {() => <ClosePreview openChallengeCount={previewQuery.data.openChallengeCount} />}
        </QueryView>
      )}
      {refusal?.reason === 'season-has-disputes' && (
        <Button variant="secondary" label="Open disputes" onPress={openDisputes} />
      )}
    </ConfirmSheet>
  );
}
