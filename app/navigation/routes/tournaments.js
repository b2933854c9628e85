import { ManageTournamentsScreen } from '../../organizer/ManageTournamentsScreen.jsx';
import { TournamentFormScreen } from '../../organizer/TournamentFormScreen.jsx';
import { TournamentDetailScreen } from '../../player/play/TournamentDetailScreen.jsx';

export const tournamentsRoutes = [
  { name: 'TournamentDetail', component: TournamentDetailScreen, access: 'member' },
  { name: 'TournamentForm', component: TournamentFormScreen, access: 'organizer' },
  { name: 'ManageTournaments', component: ManageTournamentsScreen, access: 'organizer' },
];
