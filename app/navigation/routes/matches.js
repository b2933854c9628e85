import { OrganizerQueueScreen } from '../../organizer/OrganizerQueueScreen.jsx';
import { MatchDetailScreen } from '../../player/play/MatchDetailScreen.jsx';
import { ResultEntryScreen } from '../../player/play/ResultEntryScreen.jsx';

export const matchesRoutes = [
  { name: 'ResultEntry', component: ResultEntryScreen, access: 'member' },
  { name: 'MatchDetail', component: MatchDetailScreen, access: 'member' },
  { name: 'OrganizerQueue', component: OrganizerQueueScreen, access: 'organizer' },
];
