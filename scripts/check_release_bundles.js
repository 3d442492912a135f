/** Compiles the release JavaScript of both platforms with Hermes and checks its contents. */
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'build';
const MAX_BYTECODE_SIZE = 4.5e6;
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|__tests__|node_modules\/(react-native-web|react-dom))\//;
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function compileBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  execFileSync('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`));
  return {
    bytecodeSize: fs.statSync(`${bundlePath}.hbc`).size,
    sourcePaths: sources.map(source => path.relative('.', source)),
  };
}

function checkBundle(platform) {
  const {bytecodeSize, sourcePaths} = compileBundle(platform);
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    FORBIDDEN_SOURCE_PATTERN.test(sourcePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenPaths}.`);
  }
  if (bytecodeSize > MAX_BYTECODE_SIZE) {
    throw new Error(
      `The ${platform} bytecode has ${bytecodeSize} bytes; the limit is ${MAX_BYTECODE_SIZE}.`,
    );
  }
  console.log(`${platform}: ${(bytecodeSize / 1e6).toFixed(2)} MB of bytecode`);
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
['ios', 'android'].forEach(checkBundle);
