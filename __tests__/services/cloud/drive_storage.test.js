import {DriveStorage} from '../../../src/services/cloud/DriveStorage';
import {addNote, getAllTexts, syncDevices} from '../../../test/cloud/devices';
import {
  createErrorResponse,
  FakeDriveServer,
} from '../../../test/cloud/FakeDriveServer';
import {startStore} from '../../../test/stores';
import {addTeardown} from '../../../test/teardown';

const HTML_PAGE = {
  headers: {'Content-Type': 'text/html'},
  text: '<html></html>',
};

let drive;

beforeEach(async () => {
  jest.useRealTimers();
  drive = new FakeDriveServer();
  await drive.startListening();
  addTeardown(() => drive.stopListening());
});

/** Like Play services, returns a cached token until it is cleared. */
function createAuth() {
  let cachedToken = null;
  return {
    getAccountId: async () => 'account-1',
    getToken: async () => (cachedToken ??= drive.validToken),
    clearToken: async () => (cachedToken = null),
  };
}

/** Returns a storage after the two calls that begin every sync. */
async function openStorage(auth = createAuth()) {
  const storage = new DriveStorage(auth, drive.url);
  await storage.getAccountId();
  await storage.listFiles();
  return storage;
}

async function readAllFiles(storage) {
  const files = await storage.listFiles();
  return Promise.all(files.map(({name}) => storage.readFile(name)));
}

it.each(['{"text": "Молоко 🥛 حليب"}', '{"truncated": '])(
  'reads %s back exactly as it was written',
  async contents => {
    await (await openStorage()).writeFile('a.json', contents);

    expect(await readAllFiles(await openStorage())).toEqual([contents]);
  },
);

it('replaces a file instead of adding a second one', async () => {
  const storage = await openStorage();

  await storage.writeFile('a.json', 'first');
  await storage.writeFile('a.json', 'second');

  expect(drive.files).toMatchObject([{name: 'a.json', contents: 'second'}]);
});

it('lists the new revision that a write returns', async () => {
  const storage = await openStorage();
  const previousRevision = await storage.writeFile('a.json', 'first');

  const revision = await storage.writeFile('a.json', 'second');

  expect(revision).not.toBe(previousRevision);
  expect(await storage.listFiles()).toEqual([{name: 'a.json', revision}]);
});

it('follows short and empty pages to the end of the list', async () => {
  const storage = await openStorage();
  ['a', 'b', 'c', 'd'].forEach(name => drive.addFile(name, name));
  drive.pageLengths = [1, 0, 2];

  expect(await readAllFiles(storage)).toEqual(['a', 'b', 'c', 'd']);
});

describe('with two files of one name', () => {
  beforeEach(() => {
    drive.addFile('a.json', 'first');
    drive.addFile('a.json', 'second');
  });

  it('reads both', async () => {
    expect(await readAllFiles(await openStorage())).toEqual([
      'first',
      'second',
    ]);
  });

  it('writes to the same one in any list order', async () => {
    await (await openStorage()).writeFile('a.json', 'third');
    drive.files.reverse();
    await (await openStorage()).writeFile('a.json', 'fourth');

    expect(await readAllFiles(await openStorage())).toEqual([
      'fourth',
      'second',
    ]);
  });
});

describe('when the token expires', () => {
  it('repeats the request with a new token', async () => {
    const storage = await openStorage();
    drive.validToken = 'token-2';

    await storage.writeFile('a.json', 'first');

    expect(drive.files).toHaveLength(1);
  });

  it('rejects with not_connected if the new token is refused too', async () => {
    const auth = {...createAuth(), getToken: async () => 'revoked-token'};

    await expect(openStorage(auth)).rejects.toMatchObject({
      code: 'not_connected',
    });
    expect(drive.requestCount).toBe(2);
  });

  it('does not continue with the token of another account', async () => {
    const auth = createAuth();
    const storage = await openStorage(auth);
    drive.validToken = 'token-2';
    auth.getAccountId = async () => 'account-2';

    await expect(storage.writeFile('a.json', 'first')).rejects.toMatchObject({
      code: 'account_changed',
    });
    expect(drive.files).toEqual([]);
  });
});

it.each([
  [403, 'userRateLimitExceeded', 'rate_limited'],
  [403, 'rateLimitExceeded', 'rate_limited'],
  [403, 'dailyLimitExceeded', 'rate_limited'],
  [429, 'rateLimitExceeded', 'rate_limited'],
  [403, 'storageQuotaExceeded', 'storage_full'],
  [403, 'insufficientPermissions', 'not_connected'],
  [403, 'domainPolicy', 'unavailable'],
  [404, 'notFound', 'not_found'],
  [503, 'backendError', 'unavailable'],
])(
  'maps %i %s to %s, in downloads and uploads',
  async (status, reason, code) => {
    drive.addFile('a.json', 'first');
    const storage = await openStorage();
    drive.faultsByMethod.set('GET', createErrorResponse(status, reason));
    drive.faultsByMethod.set('PUT', createErrorResponse(status, reason));

    await expect(storage.readFile('a.json')).rejects.toMatchObject({code});
    await expect(storage.writeFile('a.json', 'second')).rejects.toMatchObject({
      code,
    });
  },
);

it.each([200, 403])(
  'does not take an HTML page with status %i for an empty list',
  async status => {
    const storage = await openStorage();
    drive.faultsByMethod.set('GET', {...HTML_PAGE, status});

    await expect(storage.listFiles()).rejects.toMatchObject({
      code: 'unavailable',
    });
  },
);

it('rejects with offline when an upload is interrupted', async () => {
  const storage = await openStorage();
  drive.faultsByMethod.set('PUT', null);

  await expect(storage.writeFile('a.json', 'first')).rejects.toMatchObject({
    code: 'offline',
  });
});

describe('under the sync engine', () => {
  async function startAndroidDevice() {
    const store = await startStore({
      cloudStorage: new DriveStorage(createAuth(), drive.url),
    });
    await store.cloud.syncFiles();
    return store;
  }

  it('carries a note to another device', async () => {
    const phone = await startAndroidDevice();
    const tablet = await startAndroidDevice();
    addNote(phone, 'Milk');

    await syncDevices(phone, tablet);

    expect(getAllTexts(tablet)).toEqual(['Milk']);
  });

  it('sends one request when nothing is new', async () => {
    const phone = await startAndroidDevice();
    drive.requestCount = 0;

    await phone.cloud.syncFiles();

    expect(drive.requestCount).toBe(1);
  });
});
