import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {createApp} from './src';
import {createServices} from './src/services';

const Squeaky = createApp(createServices());

AppRegistry.registerComponent(name, () => Squeaky);
