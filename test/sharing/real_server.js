/** Runs the Django server for tests and benchmarks, each on a database of its own. */
const {execFileSync, spawn} = require('node:child_process');
const {once} = require('node:events');
const {readFileSync} = require('node:fs');
const path = require('node:path');
const {createInterface} = require('node:readline');
const {parseEnv} = require('node:util');

const ROOT_DIRECTORY = path.join(__dirname, '..', '..');

const EXPIRE_INVITE_SCRIPT = `
import os
from django.utils import timezone
from invites.models import Invite
Invite.objects.filter(code=os.environ["INVITE_CODE"]).update(expires_at=timezone.now())
`;

/** Returns the development environment, with databaseSuffix on its database's name. */
function getServerEnvironment(databaseSuffix) {
  const defaults = readFileSync(
    path.join(ROOT_DIRECTORY, 'dev', 'server.env'),
    'utf8',
  );
  const environment = {...parseEnv(defaults), ...process.env};
  return {
    ...environment,
    DATABASE_URL: environment.DATABASE_URL.replace(
      /^[^?]*/,
      `$&_${databaseSuffix}`,
    ),
  };
}

/** Starts a server on SERVER_PORT or any free port, and resolves to {url, stopServer}. */
async function startRealServer(databaseSuffix) {
  const server = spawn(process.execPath, ['dev/run_server.js'], {
    cwd: ROOT_DIRECTORY,
    env: {
      ...getServerEnvironment(databaseSuffix),
      PORT: process.env.SERVER_PORT ?? '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');

  async function stopServer() {
    server.kill();
    await exit;
  }

  for await (const line of createInterface({input: server.stdout})) {
    if (line.startsWith('Server: ')) {
      return {url: line.replace('Server: ', ''), stopServer};
    }
  }
  throw new Error('The server exited before it printed its address.');
}

function expireInvite(databaseSuffix, code) {
  execFileSync(
    'poetry',
    ['run', 'python', 'manage.py', 'shell', '--command', EXPIRE_INVITE_SCRIPT],
    {
      cwd: path.join(ROOT_DIRECTORY, 'server'),
      env: {...getServerEnvironment(databaseSuffix), INVITE_CODE: code},
    },
  );
}

module.exports = {expireInvite, getServerEnvironment, startRealServer};
