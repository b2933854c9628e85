import { BlockFormScreen } from '../../organizer/BlockFormScreen.jsx';
import { BlocksScreen } from '../../organizer/BlocksScreen.jsx';
import { CourtsAndHoursScreen } from '../../organizer/CourtsAndHoursScreen.jsx';
import { BookScreen } from '../../player/book/BookScreen.jsx';
import { MyBookingsScreen } from '../../player/book/MyBookingsScreen.jsx';

export const bookingRoutes = [
  { name: 'Book', component: BookScreen, access: 'member', isTab: true },
  { name: 'MyBookings', component: MyBookingsScreen, access: 'member' },
  { name: 'Blocks', component: BlocksScreen, access: 'organizer' },
  { name: 'BlockForm', component: BlockFormScreen, access: 'organizer' },
  { name: 'CourtsAndHours', component: CourtsAndHoursScreen, access: 'organizer' },
];
