// Renders src/theme/artwork into the image assets of both native projects.
import fs from 'node:fs/promises';
import path from 'node:path';
import {ANDROID_ASSETS, ANDROID_OUTPUT_DIRECTORY} from './android_assets';
import {IOS_ASSETS, IOS_OUTPUT_DIRECTORIES} from './ios_assets';

const PROJECT_ROOT = path.join(__dirname, '../..');

async function renderAsset(asset) {
  return {
    filePath: path.join(PROJECT_ROOT, asset.path),
    contents: await asset.render(),
  };
}

async function generateArtwork() {
  // Rendering comes first, so a failure leaves the existing assets in place.
  const files = await Promise.all(
    [...IOS_ASSETS, ...ANDROID_ASSETS].map(renderAsset),
  );
  for (const directory of [
    ...IOS_OUTPUT_DIRECTORIES,
    ANDROID_OUTPUT_DIRECTORY,
  ]) {
    await fs.rm(path.join(PROJECT_ROOT, directory), {
      recursive: true,
      force: true,
    });
  }
  for (const {filePath, contents} of files) {
    await fs.mkdir(path.dirname(filePath), {recursive: true});
    await fs.writeFile(filePath, contents);
  }
  process.stdout.write(`Wrote ${files.length} files.\n`);
}

generateArtwork();
