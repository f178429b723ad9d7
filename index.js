// uuid needs crypto.getRandomValues, so the polyfill loads first.
import 'react-native-get-random-values';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativeServices} from './src/services/native/createNativeServices';

// scripts/inlineApiUrl.js replaces the variable with its value at bundle time.
const services = createNativeServices(process.env.PELLETRY_API_URL);

function Root() {
  return createElement(App, {services});
}

AppRegistry.registerComponent(appName, () => Root);
