import 'react-native-get-random-values';
import './global.css';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { adapters } from './src/adapters';
import App from './src/App';

const Root = () => createElement(App, { adapters });

AppRegistry.registerComponent(appName, () => Root);
