import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { createRootComponent } from '../app/createRootComponent.jsx';

// Each platform's services are required on demand, because the native map throws when a browser imports it.
function startOnPhone() {
  const { createPhoneServices } = require('./app/phoneServices.js');
  registerRootComponent(createRootComponent(createPhoneServices));
}

async function startInBrowser() {
  // The social sign-in popup returns to this page, and only has to pass its result to the opener.
  if (maybeCompleteAuthSession().type === 'success') return;
  const services = await require('./app/browserServices.js').createBrowserServices();
  registerRootComponent(createRootComponent(() => services));
}

if (Platform.OS === 'web') startInBrowser();
else startOnPhone();
