import {useEffect, useState} from 'react';
import {
  parseActionFiles,
  parseSnapshot,
} from '../../../src/widgets/file_formats';

/** Returns the current {snapshot, actions}, or null until they are read. */
export function useWidgetFiles(widgetFiles) {
  const [contents, setContents] = useState(null);

  useEffect(() => {
    // Actions are read first: one that is already deleted is in the snapshot.
    async function readFiles() {
      const actions = parseActionFiles(await widgetFiles.readActionFiles());
      const snapshot = parseSnapshot(await widgetFiles.readSnapshot());
      setContents({snapshot, actions});
    }
    readFiles();
    return widgetFiles.reloads.subscribe(readFiles);
  }, [widgetFiles]);

  return contents;
}
