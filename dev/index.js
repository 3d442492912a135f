import 'react-native-get-random-values';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {AppRegistry} from 'react-native';
import {name} from '../app.json';
import {createApp} from '../src';
import {createServices} from '../src/services';
import {createPlusServices} from '../src/services/plus';
import {FakeBilling} from './fakes/FakeBilling';
import {FakeCloudAccount} from './fakes/FakeCloudAccount';
import {FakeCloudStorage} from './fakes/FakeCloudStorage';

const services = createServices();
const Squeaky = createApp({
  ...services,
  ...createPlusServices(new FakeBilling(createAsyncStorage('fake-billing'))),
  cloudStorage: new FakeCloudStorage({
    account: new FakeCloudAccount('dev', createAsyncStorage('fake-cloud')),
    network: services.network,
  }),
});

AppRegistry.registerComponent(name, () => Squeaky);
