import {
  getInviteCodeError,
  parseInviteCode,
} from '../../../src/stores/sharing/invite_code';

it.each([
  'ABCD2345WXYZ',
  ' abcd-2345-wxyz\n',
  'abcd 2345 wxyz',
  'ABCD–2345—WXYZ\u200E',
  'ＡＢＣＤ２３４５ＷＸＹＺ',
  'squeaky://join/abcd2345wxyz',
  'Join “Trip” on Squeaky: https://squeaky.test/join/ABCD2345WXYZ?from=chat.',
])('reads the code in %j', text => {
  expect(parseInviteCode(text)).toBe('ABCD2345WXYZ');
  expect(getInviteCodeError(text)).toBeNull();
});

it.each([
  [' ', 'Type the code'],
  ['ABCD-2345', 'This one has 8.'],
  ['ABCD-2345-WXY0', 'never 0, 1, I, L or O'],
])('names the fault in %j', (text, expectedMessage) => {
  expect(getInviteCodeError(text)).toContain(expectedMessage);
});
