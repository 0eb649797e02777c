// First, because uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createDeviceServices } from './src/api/deviceServices';
import { App } from './src/App';

const services = createDeviceServices();

AppRegistry.registerComponent(name, () => () => createElement(App, { services }));
