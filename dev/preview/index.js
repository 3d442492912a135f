import {AppRegistry} from 'react-native';
import {name} from '../../app.json';
import {createApp} from '../../src';
import {FONTS} from '../../src/theme/tokens';
import {writeSampleBoards} from '../sample_boards';
import {createHomeScreen} from './home_screen';
import {options} from './options';
import {createPreviewServices} from './services';

async function startPreview() {
  const services = createPreviewServices(options);
  await Promise.all(
    Object.values(FONTS).map(font => document.fonts.load(`1em ${font}`)),
  );
  if (options.seed === 'demo') {
    await writeSampleBoards(services);
  }
  const Root =
    options.surface === 'widgets'
      ? createHomeScreen(services)
      : createApp(services);
  AppRegistry.registerComponent(name, () => Root);
  AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
}

startPreview();
