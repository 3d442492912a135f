import {FakeBilling} from '../../../dev/fakes/FakeBilling';
import {FakeStorage} from '../../../dev/fakes/FakeStorage';
import {PlusCardAdSlot} from '../../../src/services/plus/PlusCardAdSlot';
import {unavailableBilling} from '../../../src/services/plus/unavailable_billing';

it('has no ad where Plus cannot be bought', async () => {
  const adSlot = new PlusCardAdSlot(unavailableBilling);

  expect(await adSlot.load()).toBe('none');
  expect(await adSlot.show()).toBe('none');
});

it('fails to load while the store is unreachable', async () => {
  const billing = new FakeBilling(new FakeStorage());
  billing.outcome = 'offline';

  expect(await new PlusCardAdSlot(billing).load()).toBe('failed');
});

it('fails to show without a listener', async () => {
  const adSlot = new PlusCardAdSlot(new FakeBilling(new FakeStorage()));
  await adSlot.load();

  expect(await adSlot.show()).toBe('failed');
});
