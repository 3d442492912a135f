import {NativeModules} from 'react-native';
import {FakeCloudAccount} from '../../../dev/fakes/FakeCloudAccount';
import {FakeCloudStorage} from '../../../dev/fakes/FakeCloudStorage';
import {FakeNetwork} from '../../../dev/fakes/FakeNetwork';
import {createCloudServices} from '../../../src/services/cloud';
import {addNote, getAllTexts, syncDevices} from '../../../test/cloud/devices';
import {startStore} from '../../../test/stores';

it('syncs through the SqueakyCloud module on iOS, where Google Sign-In is not linked', async () => {
  NativeModules.SqueakyCloud = new FakeCloudStorage({
    account: new FakeCloudAccount(),
    network: new FakeNetwork(),
  });
  const phone = await startStore(createCloudServices());
  const tablet = await startStore(createCloudServices());
  addNote(phone, 'Milk');

  await syncDevices(phone, tablet);

  expect(getAllTexts(tablet)).toEqual(['Milk']);
});
