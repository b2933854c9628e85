import { ArenaDetailScreen } from '../../newcomer/ArenaDetailScreen.jsx';
import { ArenaFinderScreen } from '../../newcomer/ArenaFinderScreen.jsx';
import { CreateArenaScreen } from '../../newcomer/CreateArenaScreen.jsx';
import { EditArenaScreen } from '../../organizer/EditArenaScreen.jsx';
import { MembersScreen } from '../../organizer/MembersScreen.jsx';
import { OrganizerConsoleScreen } from '../../organizer/OrganizerConsoleScreen.jsx';
import { LeaveArenaScreen } from '../../player/settings/LeaveArenaScreen.jsx';

export const arenasRoutes = [
  { name: 'ArenaFinder', component: ArenaFinderScreen, access: 'user' },
  { name: 'ArenaDetail', component: ArenaDetailScreen, access: 'user' },
  { name: 'CreateArena', component: CreateArenaScreen, access: 'user' },
  { name: 'LeaveArena', component: LeaveArenaScreen, access: 'member' },
  { name: 'OrganizerConsole', component: OrganizerConsoleScreen, access: 'organizer' },
  { name: 'EditArena', component: EditArenaScreen, access: 'organizer' },
  { name: 'Members', component: MembersScreen, access: 'organizer' },
];
