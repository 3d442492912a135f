import {NativeModules, Platform} from 'react-native';

const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
const ACCOUNT = {user: {id: 'account-1'}, scopes: ['email', DRIVE_SCOPE]};

// The library's JavaScript runs over this module, with the codes and messages of its Android sources.
const nativeModule = {
  getConstants: () => ({
    SIGN_IN_CANCELLED: '12501',
    SIGN_IN_REQUIRED: '4',
    PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE',
  }),
};
NativeModules.RNGoogleSignin = nativeModule;
jest.replaceProperty(Platform, 'OS', 'android');
const {createGoogleAuth} = require('../../../src/services/cloud/google_auth');

function createAuth(methodOverrides) {
  Object.assign(nativeModule, {
    configure: jest.fn(),
    playServicesAvailable: async () => true,
    signIn: async () => ACCOUNT,
    signInSilently: async () => ACCOUNT,
    signOut: jest.fn(),
    hasPreviousSignIn: () => true,
    getTokens: async () => ({accessToken: 'token-1'}),
    ...methodOverrides,
  });
  return createGoogleAuth();
}

function rejectWith(code, message = code) {
  return () => Promise.reject(Object.assign(new Error(message), {code}));
}

it('requests only the app data scope of Drive', () => {
  createAuth();

  expect(nativeModule.configure).toHaveBeenCalledWith({scopes: [DRIVE_SCOPE]});
});

it('returns the id and token of the connected account', async () => {
  const auth = createAuth();

  expect(await auth.getAccountId()).toBe('account-1');
  expect(await auth.getToken()).toBe('token-1');
});

it.each([
  ['not_connected', 'nobody is signed in', {signInSilently: rejectWith('4')}],
  [
    'not_connected',
    'the scope was not granted',
    {signInSilently: async () => ({...ACCOUNT, scopes: ['email']})},
  ],
  [
    'not_connected',
    'a device that never signed in is offline',
    {signInSilently: rejectWith('7'), hasPreviousSignIn: () => false},
  ],
  [
    'unavailable',
    'a signed-in device is offline',
    {signInSilently: rejectWith('7')},
  ],
])('reports %s when %s', async (code, _, methodOverrides) => {
  await expect(
    createAuth(methodOverrides).getAccountId(),
  ).rejects.toMatchObject({code});
});

it('signs out when the user refuses to renew a revoked consent', async () => {
  const auth = createAuth({
    getTokens: rejectWith(
      'getTokens',
      'Failed authentication recovery attempt, probably user-rejected.',
    ),
  });

  await expect(auth.getToken()).rejects.toMatchObject({code: 'not_connected'});
  expect(nativeModule.signOut).toHaveBeenCalled();
});

it('stays signed in when a token request fails on the network', async () => {
  const auth = createAuth({getTokens: rejectWith('getTokens', 'NetworkError')});

  await expect(auth.getToken()).rejects.toMatchObject({code: 'unavailable'});
  expect(nativeModule.signOut).not.toHaveBeenCalled();
});

it('does not treat a cancelled sign-in as an error', async () => {
  const auth = createAuth({signIn: rejectWith('12501')});

  await expect(auth.signIn()).resolves.toBeUndefined();
});

it('reports missing Play services', async () => {
  const auth = createAuth({
    playServicesAvailable: rejectWith('PLAY_SERVICES_NOT_AVAILABLE'),
  });

  await expect(auth.signIn()).rejects.toMatchObject({code: 'no_play_services'});
});
