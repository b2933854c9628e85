import { HomeScreen } from '../../player/home/HomeScreen.jsx';
import { ChallengeDetailScreen } from '../../player/play/ChallengeDetailScreen.jsx';
import { ChallengeNewScreen } from '../../player/play/ChallengeNewScreen.jsx';
import { PlayScreen } from '../../player/play/PlayScreen.jsx';

export const homeRoutes = [
  { name: 'Home', component: HomeScreen, access: 'member', isTab: true },
  { name: 'Play', component: PlayScreen, access: 'member', isTab: true },
  { name: 'ChallengeNew', component: ChallengeNewScreen, access: 'member' },
  { name: 'ChallengeDetail', component: ChallengeDetailScreen, access: 'member' },
];
