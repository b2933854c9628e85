import { CreateProfileScreen } from '../../auth/CreateProfileScreen.jsx';
import { EnterCodeScreen } from '../../auth/EnterCodeScreen.jsx';
import { SignInScreen } from '../../auth/SignInScreen.jsx';
import { DataAndCreditsScreen } from '../../player/settings/DataAndCreditsScreen.jsx';
import { DeleteAccountScreen } from '../../player/settings/DeleteAccountScreen.jsx';
import { EditProfileScreen } from '../../player/settings/EditProfileScreen.jsx';
import { SettingsScreen } from '../../player/settings/SettingsScreen.jsx';

export const accountsRoutes = [
  { name: 'SignIn', component: SignInScreen, access: 'signedOut' },
  { name: 'EnterCode', component: EnterCodeScreen, access: 'signedOut' },
  { name: 'CreateProfile', component: CreateProfileScreen, access: 'noProfile' },
  { name: 'Settings', component: SettingsScreen, access: 'user' },
  { name: 'EditProfile', component: EditProfileScreen, access: 'user' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, access: 'user' },
  { name: 'DataAndCredits', component: DataAndCreditsScreen, access: 'user' },
];
