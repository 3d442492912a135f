import {isTombstone} from '../../records/merge';

const FNV_OFFSET_BASIS = 2166136261;
const FNV_PRIME = 16777619;

/** Entries are immutable, so each is hashed once. */
const hashesByEntry = new WeakMap();

/** Returns the 32-bit FNV-1a hash of text, continuing from initialHash. */
function hashText(text, initialHash = FNV_OFFSET_BASIS) {
  let hash = initialHash;
  for (let index = 0; index < text.length; index += 1) {
    // eslint-disable-next-line no-bitwise
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash;
}

function sumHashes(values, getHash) {
  return values.reduce((sum, value) => sum + getHash(value), 0);
}

function hashEntry(entry) {
  if (!hashesByEntry.has(entry)) {
    const idHash = hashText(entry.id);
    const versions = isTombstone(entry)
      ? [entry.purgedVersion]
      : Object.values(entry.versions);
    hashesByEntry.set(
      entry,
      sumHashes(versions, version => hashText(String(version), idHash)),
    );
  }
  return hashesByEntry.get(entry);
}

/** Returns a checksum of the ids and versions in contents, in any order. */
export function getChecksum({boards, notes, settings, credentials}) {
  return (
    sumHashes(boards.concat(notes, settings), hashEntry) +
    sumHashes(credentials, ({memberId}) => hashText(memberId))
  );
}
