import {SharingApi} from '../../src/api/SharingApi';
import {getBackoffDelay, REQUEST_TIMEOUT_MS} from '../../src/api/timing';
import {UpdateSocket} from '../../src/api/UpdateSocket';

afterEach(() => jest.restoreAllMocks());

it('gives each request a timeout of 10 s', async () => {
  const adapter = jest.fn().mockResolvedValue({status: 200, data: '[]'});

  await new SharingApi('https://squeaky.test', adapter).listMembers(
    'token',
    'id',
  );

  expect(adapter.mock.calls[0][0].timeout).toBe(10000);
});

it('keeps the token out of the error of a failed request', async () => {
  const adapter = config =>
    Promise.reject(Object.assign(new Error(), {config}));
  const api = new SharingApi('https://squeaky.test', adapter);

  const error = await api.listMembers('secret', 'id').catch(reason => reason);

  expect({...error}).toEqual({
    code: 'unreachable',
    status: null,
    retryAfterMs: 0,
  });
});

it('doubles the backoff delay up to 30 s', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect([1, 2, 3, 6, 2000].map(getBackoffDelay)).toEqual([
    1000, 2000, 4000, 30000, 30000,
  ]);
});

describe('a socket that never becomes ready', () => {
  let createWebSocket, socket;

  beforeEach(() => {
    createWebSocket = jest.fn(() => ({addEventListener() {}, close() {}}));
    socket = new UpdateSocket(
      createWebSocket,
      'token',
      () => {},
      () => true,
    );
    socket.openConnection();
  });

  it('is replaced after the timeout', () => {
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS + 1000);
    socket.closeConnection();

    expect(createWebSocket).toHaveBeenCalledTimes(2);
  });

  it('is not replaced once it is closed', () => {
    socket.closeConnection();
    jest.advanceTimersByTime(10 * REQUEST_TIMEOUT_MS);

    expect(createWebSocket).toHaveBeenCalledTimes(1);
  });
});
