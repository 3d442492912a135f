const {execFileSync} = require('node:child_process');
const {defineConfig} = require('@playwright/test');
const {getServerEnvironment} = require('./test/sharing/real_server');

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8092';
const SERVER_PORT = process.env.SERVER_PORT ?? '8093';
const SERVER_URL = `http://localhost:${SERVER_PORT}`;
const DATABASE_SUFFIX = 'e2e';

function findChromium() {
  try {
    return execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim();
  } catch {
    console.error('chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
    process.exit(1);
  }
}

module.exports = defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  metadata: {serverUrl: SERVER_URL, databaseSuffix: DATABASE_SUFFIX},
  timeout: 90000,
  expect: {timeout: 15000},
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: {width: 390, height: 844},
    actionTimeout: 15000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
  },
  webServer: [
    {
      command: 'npm run preview',
      env: {PREVIEW_PORT},
      // Requesting the bundle builds it before the first test's timeout starts.
      url: `http://localhost:${PREVIEW_PORT}/dev/preview/index.bundle?platform=web`,
      reuseExistingServer: !process.env.CI,
      timeout: 300000,
    },
    {
      command: 'npm run server',
      env: {...getServerEnvironment(DATABASE_SUFFIX), PORT: SERVER_PORT},
      url: `${SERVER_URL}/health`,
    },
  ],
});
