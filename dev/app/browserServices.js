import { createNavigationContainerRef, getStateFromPath } from '@react-navigation/native';
import { browserSessionPersistence } from 'firebase/auth';
import { BrowserMap } from './BrowserMap.jsx';
import { createBrowserSecureStore } from './browserSecureStore.js';
import { signInAsUser } from './demoSignIn.js';
import { createEmulatorServices } from './emulatorServices.js';

// Each screen has an address, such as /MatchDetail?matchId=…, and the browser's back button works.
const navigationProps = {
  ref: createNavigationContainerRef(),
  linking: {
    prefixes: [],
    config: { initialRouteName: 'Tabs' },
    // A reload inside the guide's own stack would leave that stack without its first screen.
    getStateFromPath: (path, config) => getStateFromPath(path.replace(/(Tabs\/Guide)\/.*/, '$1'), config),
  },
  documentTitle: { enabled: false },
};

// In a browser, the stack hides a covered screen with `display: none`. FlashList then measures a height of 0
// and loses its scroll position, so the screen is made invisible instead.
const COVERED_SCREEN_STYLE =
  '<style>[style*="display: none"]:has([role="heading"]) { display: flex !important; visibility: hidden }</style>';

/** Signs in as the user in the address's `signInAs` parameter, and removes the parameter. */
async function consumeSignInParameter(firebase) {
  const url = new URL(window.location.href);
  const userId = url.searchParams.get('signInAs');
  if (!userId) return;
  await signInAsUser(firebase, userId);
  url.searchParams.delete('signInAs');
  window.history.replaceState(null, '', url);
}

export async function createBrowserServices() {
  document.head.insertAdjacentHTML('beforeend', COVERED_SCREEN_STYLE);
  const secureStore = createBrowserSecureStore();
  const services = createEmulatorServices(window.location.href, browserSessionPersistence);
  await consumeSignInParameter(services.firebase);
  // Lets a test change screens without the cost of a page load.
  window.navigationRef = navigationProps.ref;
  return { ...services, secureStore, navigationProps, ArenaMap: BrowserMap };
}
