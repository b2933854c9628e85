import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createRootComponent } from '../app/createRootComponent.jsx';

// Required conditionally, because the secure store and the native map throw when imported in a browser.
if (Platform.OS === 'web') {
  const { createBrowserServices } = require('./app/browserServices.js');
  createBrowserServices().then((services) => registerRootComponent(createRootComponent(() => services)));
} else {
  const { createPhoneServices } = require('./app/phoneServices.js');
  registerRootComponent(createRootComponent(createPhoneServices));
}
