import { HomeScreen } from '../../player/home/HomeScreen.jsx';

export const homeRoutes = [{ name: 'Home', component: HomeScreen, access: 'member', isTab: true }];
