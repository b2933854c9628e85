import { ClassesScreen } from '../../organizer/ClassesScreen.jsx';
import { ClassLadderScreen } from '../../organizer/ClassLadderScreen.jsx';
import { LadderEditorScreen } from '../../organizer/LadderEditorScreen.jsx';
import { SeasonFormScreen } from '../../organizer/SeasonFormScreen.jsx';
import { SeasonsScreen } from '../../organizer/SeasonsScreen.jsx';
import { UnplacedPlayersScreen } from '../../organizer/UnplacedPlayersScreen.jsx';
import { AwayScreen } from '../../player/rankings/AwayScreen.jsx';
import { PlayerProfileScreen } from '../../player/rankings/PlayerProfileScreen.jsx';
import { RankingsScreen } from '../../player/rankings/RankingsScreen.jsx';
import { SeasonStandingsScreen } from '../../player/rankings/SeasonStandingsScreen.jsx';

export const standingsRoutes = [
  { name: 'Rankings', component: RankingsScreen, access: 'member', isTab: true },
  { name: 'PlayerProfile', component: PlayerProfileScreen, access: 'member' },
  { name: 'Away', component: AwayScreen, access: 'member' },
  { name: 'SeasonStandings', component: SeasonStandingsScreen, access: 'member' },
  { name: 'LadderEditor', component: LadderEditorScreen, access: 'organizer' },
  { name: 'ClassLadder', component: ClassLadderScreen, access: 'organizer' },
  { name: 'UnplacedPlayers', component: UnplacedPlayersScreen, access: 'organizer' },
  { name: 'Classes', component: ClassesScreen, access: 'organizer' },
  { name: 'Seasons', component: SeasonsScreen, access: 'organizer' },
  { name: 'SeasonForm', component: SeasonFormScreen, access: 'organizer' },
];
