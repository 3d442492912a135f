/** An entry is a record, or the tombstone that replaced it. */

export function isTombstone(entry) {
  return entry.purgedVersion !== undefined;
}

export function isLive(entry) {
  return entry.erasedAt === null;
}

/**
 * Merges two entries with the same id. Returns current itself when incoming
 * changes nothing, and incoming when current is undefined.
 */
export function mergeEntries(current, incoming) {
  if (current === undefined) {
    return incoming;
  }
  if (isTombstone(current)) {
    const version = incoming.purgedVersion ?? incoming.versions.erasedAt;
    return version > current.purgedVersion ? incoming : current;
  }
  if (isTombstone(incoming)) {
    const isRestored = current.versions.erasedAt > incoming.purgedVersion;
    return isRestored ? current : incoming;
  }
  return mergeFields(current, incoming);
}

function mergeFields(current, incoming) {
  let merged = current;
  for (const field in current.versions) {
    const version = incoming.versions[field];
    if (version > current.versions[field]) {
      merged = {
        ...merged,
        [field]: incoming[field],
        versions: {...merged.versions, [field]: version},
      };
    }
  }
  return merged;
}
