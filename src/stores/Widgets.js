import {addDisposer, isAlive} from 'mobx-state-tree';
import {SerialTask} from '../utils/SerialTask';
import {getNotesChangedByActions} from '../widgets/actions';
import {parseActionFiles} from '../widgets/file_formats';
import {buildSnapshot} from '../widgets/snapshot';
import {Base} from './models/Base';

export const SNAPSHOT_DELAY_MS = 500;

/** Writes the snapshot that widgets draw, and applies the actions they write. */
export const Widgets = Base.named('Widgets')
  .views(self => ({
    get snapshot() {
      return buildSnapshot(self.root.boards.liveBoards);
    },
  }))
  .actions(self => {
    const {device} = self.root;
    const snapshotTask = new SerialTask(device, writeSnapshot);
    const actionsTask = new SerialTask(device, consumeActionFiles);
    let writtenContents = null;

    async function writeSnapshot() {
      const contents = JSON.stringify(self.snapshot);
      if (contents !== writtenContents) {
        await self.services.widgetFiles.writeSnapshot(contents);
        writtenContents = contents;
      }
    }

    /** Deletes the files last, so a crash at any step only repeats the merge. */
    async function consumeActionFiles() {
      const {widgetFiles} = self.services;
      const files = await widgetFiles.readActionFiles();
      if (files.length === 0 || !isAlive(self)) {
        return;
      }
      self.mergeActions(parseActionFiles(files));
      await self.root.database.flushWrites();
      if (!(await snapshotTask.requestRun())) {
        throw new Error('Action files are kept until the snapshot is written.');
      }
      await widgetFiles.deleteActionFiles(files.map(file => file.name));
    }

    /** Always writes, so that opening the app repairs a damaged snapshot. */
    async function refreshFiles() {
      writtenContents = null;
      await actionsTask.requestRun();
      await snapshotTask.requestRun();
    }

    return {
      /** Requires loaded records: an action on an unknown note is discarded. */
      startUpdates() {
        self.root.records.addChangeListener(() =>
          snapshotTask.debounceRun(SNAPSHOT_DELAY_MS),
        );
        device.addForegroundListener(refreshFiles);
        device.addBackgroundListener(self.flushSnapshot);
        addDisposer(
          self,
          self.services.widgetFiles.subscribe(self.applyActions),
        );
        return refreshFiles();
      },

      /** Applies the pending action files. A failure is retried, not thrown. */
      applyActions() {
        return actionsTask.requestRun();
      },

      /** Writes a changed snapshot now. A failure is retried, not thrown. */
      flushSnapshot() {
        return snapshotTask.requestRun();
      },

      mergeActions(actions) {
        const {boards, installationId, records} = self.root;
        const liveNotes = boards.liveBoards.flatMap(board => board.notes);
        records.mergeChanges({
          notes: getNotesChangedByActions(liveNotes, actions, installationId),
        });
      },

      beforeDestroy() {
        snapshotTask.stopRuns();
        actionsTask.stopRuns();
      },
    };
  });
