import { Button } from '../../components/Button.jsx';
import { Page } from '../../components/Page.jsx';
import { TournamentList } from '../../components/tournaments/TournamentList.jsx';
import { useTournaments } from '../../hooks/tournaments/useTournaments.js';
import { useNow } from '../../hooks/useNow.js';

export function ManageTournamentsScreen({ navigation }) {
  const tournaments = useTournaments();
  const now = useNow();
  return (
    <Page
      eyebrow="Organizer"
      title="Tournaments"
      queries={tournaments.queries}
      footer={
        <Button icon="add" label="New tournament" onPress={() => navigation.navigate('TournamentForm')} />
      }
    >
      <TournamentList
        isManaging
        tournaments={tournaments}
        now={now}
        onOpen={(tournamentId) => navigation.navigate('TournamentDetail', { tournamentId })}
      />
    </Page>
  );
}
