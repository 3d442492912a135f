import {flow} from 'mobx-state-tree';
import {getLookItem, getThemeLookIds, resolveLook} from '../theme/catalog';
import {Base} from './models/Base';

const FIELDS_BY_KIND = {
  theme: 'themeId',
  frame: 'frameId',
  pattern: 'patternId',
  markerSet: 'markerSetId',
  icon: 'iconId',
};

/** The look and app icon that the user is previewing. */
export const Appearance = Base.named('Appearance')
  .volatile(() => ({
    boardId: null,
    appliedIconId: null,
    /** Only the fields that the user changed, so a concurrent edit of the rest holds. */
    changedIds: {},
    isChangingIcon: false,
  }))
  .views(self => ({
    /** Undefined once sync has removed the board. */
    get board() {
      return self.root.boards.getLiveBoard(self.boardId);
    },

    get appliedIds() {
      const {themeId, frameId, patternId, markerSetId} = self.board ?? {};
      const iconId = self.appliedIconId;
      return {themeId, frameId, patternId, markerSetId, iconId};
    },

    get selectedIds() {
      return {...self.appliedIds, ...self.changedIds};
    },

    get look() {
      return resolveLook(self.selectedIds);
    },

    get hasChanges() {
      return Object.entries(self.changedIds).some(
        ([field, id]) => id !== self.appliedIds[field],
      );
    },

    /** The kind of the first selected item that needs Plus, if any does. */
    get lockedKind() {
      return Object.keys(FIELDS_BY_KIND).find(kind =>
        self.isItemLocked(kind, self.getSelectedId(kind)),
      );
    },

    getSelectedId(kind) {
      return self.selectedIds[FIELDS_BY_KIND[kind]];
    },

    isItemLocked(kind, id) {
      return (
        getLookItem(kind, id).isPlus &&
        !self.root.plus.isOwned &&
        id !== self.appliedIds[FIELDS_BY_KIND[kind]]
      );
    },
  }))
  .actions(self => ({
    startPreview: flow(function* (boardId) {
      self.boardId = boardId;
      self.appliedIconId = yield self.services.appIcon.getIconId();
    }),

    endPreview() {
      self.boardId = null;
      self.changedIds = {};
    },

    selectItem(kind, itemId) {
      const newIds =
        kind === 'theme'
          ? getThemeLookIds(itemId)
          : {[FIELDS_BY_KIND[kind]]: itemId};
      self.changedIds = Object.fromEntries(
        Object.entries({...self.changedIds, ...newIds}).filter(
          ([field, id]) => id !== self.appliedIds[field],
        ),
      );
    },

    /** @returns {Promise<'applied' | 'needsPlus' | 'iconFailed'>} */
    applySelection: flow(function* () {
      if (self.lockedKind) {
        return 'needsPlus';
      }
      const {iconId, ...boardFields} = self.changedIds;
      if (Object.keys(boardFields).length > 0) {
        self.board?.editBoard(boardFields);
      }
      if (iconId) {
        self.isChangingIcon = true;
        try {
          yield self.services.appIcon.setIconId(iconId);
        } catch {
          self.changedIds = {iconId};
          return 'iconFailed';
        } finally {
          self.isChangingIcon = false;
        }
        self.appliedIconId = iconId;
      }
      self.changedIds = {};
      return 'applied';
    }),
  }));
