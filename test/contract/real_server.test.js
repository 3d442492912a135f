import {startRealServer} from '../sharing/real_server';
import {createRealServerServices} from '../sharing/real_services';
import {describeContract} from '.';

let server;

beforeAll(async () => {
  server = await startRealServer('contract');
});

afterAll(() => server?.stopServer());

describeContract(() => createRealServerServices(server.url));
