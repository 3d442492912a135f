import {
  GoogleSignin,
  statusCodes,
} from '@react-native-google-signin/google-signin';
import {CloudError} from '../../sync/cloud/CloudError';

const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

/** getTokens uses one error code for a refusal and for a network failure. */
const CONSENT_REFUSED_PATTERN = /^Failed authentication recovery attempt/;

async function getAccountId() {
  const {data: account} = await GoogleSignin.signInSilently().catch(() => {
    throw new CloudError(
      GoogleSignin.hasPreviousSignIn() ? 'unavailable' : 'not_connected',
    );
  });
  // The consent screen lets the user sign in without granting the scope.
  if (!account?.scopes.includes(DRIVE_SCOPE)) {
    throw new CloudError('not_connected');
  }
  return account.user.id;
}

async function getToken() {
  try {
    return (await GoogleSignin.getTokens()).accessToken;
  } catch (error) {
    if (CONSENT_REFUSED_PATTERN.test(error.message)) {
      // While signed in, every sync would open the consent screen again.
      await GoogleSignin.signOut();
      throw new CloudError('not_connected');
    }
    throw new CloudError('unavailable');
  }
}

/** Also resolves when the user cancels; getAccountId then reports not_connected. */
async function signIn() {
  try {
    await GoogleSignin.hasPlayServices();
    // Without this, signIn reuses the last account and shows no chooser.
    await GoogleSignin.signOut();
    await GoogleSignin.signIn();
  } catch (error) {
    throw new CloudError(
      error.code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE
        ? 'no_play_services'
        : 'unavailable',
    );
  }
}

/** Returns the Google account and the access tokens that DriveStorage uses. */
export function createGoogleAuth() {
  GoogleSignin.configure({scopes: [DRIVE_SCOPE]});
  return {
    getAccountId,
    getToken,
    clearToken: token => GoogleSignin.clearCachedAccessToken(token),
    signIn,
    signOut: () => GoogleSignin.signOut(),
  };
}
