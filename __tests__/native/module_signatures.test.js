/** @jest-environment node */
import {
  listAndroidSignatures,
  listCalledSignatures,
  listIosSignatures,
} from '../../test/native/module_signatures';

const IOS_ONLY_PATTERN =
  /^Squeaky(Billing|Cloud|Widgets\.consumePendingLink)\b/;

it('exports from iOS exactly the methods and argument counts that src/services calls', () => {
  expect(listIosSignatures()).toEqual(listCalledSignatures());
});

it('exports the same from Android, except those that only iOS has', () => {
  const expectedSignatures = listCalledSignatures().filter(
    signature => !IOS_ONLY_PATTERN.test(signature),
  );

  expect(listAndroidSignatures()).toEqual(expectedSignatures);
});
