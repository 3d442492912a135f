/** Runs dev/serve.py in the server's virtualenv, with dev/server.env loaded. */
const {spawn, spawnSync} = require('node:child_process');
const path = require('node:path');

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function findPythonExecutable() {
  const {error, status, stdout} = spawnSync(
    'poetry',
    ['env', 'info', '--executable'],
    {cwd: SERVER_DIRECTORY, encoding: 'utf8'},
  );
  if (error) {
    exitWithError('Poetry is not on PATH. Install it: pipx install poetry');
  }
  if (status !== 0) {
    exitWithError(
      "The server's packages are not installed. Run: poetry -C server install",
    );
  }
  return stdout.trim();
}

process.loadEnvFile(path.join(__dirname, 'server.env'));

const server = spawn(
  findPythonExecutable(),
  [path.join(__dirname, 'serve.py'), ...process.argv.slice(2)],
  {env: {...process.env, PYTHONPATH: SERVER_DIRECTORY}, stdio: 'inherit'},
);

// Ctrl-C also reaches uvicorn directly, and a second SIGINT would abort its
// graceful shutdown, so both signals are forwarded as SIGTERM.
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => server.kill('SIGTERM'));
}
server.on('exit', exitCode => {
  process.exitCode = server.killed ? 0 : (exitCode ?? 1);
});
