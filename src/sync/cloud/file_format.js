import {
  isText,
  isValidBoard,
  isValidNote,
  isValidSettings,
  isValidTombstone,
} from '../../records/validation';

/**
 * @typedef {object} Contents What one device file holds.
 * @property {object[]} boards Records and tombstones.
 * @property {object[]} notes Records and tombstones.
 * @property {object[]} settings At most one record.
 * @property {{memberId: string, token: string}[]} credentials
 */

const FORMAT_VERSION = 1;
const FILE_NAME_PREFIX = 'device-';
const NO_CONTENTS = {boards: [], notes: [], settings: [], credentials: []};

const VALIDATORS_BY_LIST = {
  boards: entry =>
    (isValidBoard(entry) || isValidTombstone(entry)) && !entry.boardId,
  notes: entry =>
    isValidNote(entry) || (isValidTombstone(entry) && isText(entry.boardId)),
  settings: isValidSettings,
  credentials: entry => isText(entry?.memberId) && isText(entry.token),
};

export function getFileName(installationId) {
  return `${FILE_NAME_PREFIX}${installationId}.json`;
}

export function isDeviceFile({name}) {
  return name.startsWith(FILE_NAME_PREFIX);
}

export function serializeFile(contents) {
  return JSON.stringify({formatVersion: FORMAT_VERSION, ...contents});
}

/**
 * Returns the valid entries of text, and the reason why any were unreadable.
 * Entries that isMerged accepts are left out without being validated.
 *
 * @returns {{contents: Contents, errorCode: null | 'damaged_file' | 'newer_format'}}
 */
export function parseFile(text, isMerged = () => false) {
  let file;
  try {
    file = JSON.parse(text);
  } catch {
    return {contents: NO_CONTENTS, errorCode: 'damaged_file'};
  }
  if (file?.formatVersion !== FORMAT_VERSION) {
    const isNewer = file?.formatVersion > FORMAT_VERSION;
    const errorCode = isNewer ? 'newer_format' : 'damaged_file';
    return {contents: NO_CONTENTS, errorCode};
  }

  const contents = {};
  let errorCode = null;
  for (const [listName, isValid] of Object.entries(VALIDATORS_BY_LIST)) {
    const isList = Array.isArray(file[listName]);
    const entries = isList
      ? file[listName].filter(entry => !isMerged(entry))
      : [];
    contents[listName] = entries.filter(isValid);
    if (!isList || contents[listName].length < entries.length) {
      errorCode = 'damaged_file';
    }
  }
  return {contents, errorCode};
}
