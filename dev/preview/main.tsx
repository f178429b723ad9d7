import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import {App} from '../../src/App';
import {applyFontScale} from './applyFontScale';
import {applySeed} from './applySeed';
import {createPreviewServices} from './createPreviewServices';

const services = createPreviewServices();
window.previewServices = services;
applyFontScale();

AppRegistry.registerComponent(appName, () => App);
void applySeed(services).then(() =>
  AppRegistry.runApplication(appName, {
    initialProps: {services},
    rootTag: document.getElementById('root'),
  }),
);
