import {parseLink} from '../utils/links';
import {Base} from './models/Base';

/** Holds a link from a widget, control, invite or notification until it is shown. */
export const Links = Base.named('Links')
  .volatile(() => ({
    pendingLink: null,
    /** Whether a link has arrived since the app last left the foreground. */
    wasOpenedByLink: false,
  }))
  .actions(self => ({
    openUrl(url) {
      self.pendingLink = parseLink(url);
      self.wasOpenedByLink = true;
    },

    /** Applies the pending link to the stores and returns it. */
    consumeLink() {
      const link = self.pendingLink;
      self.pendingLink = null;
      self.root.boards.selectBoard(link?.boardId);
      if (link?.type === 'newNote') {
        self.root.editor.openNewNote();
      }
      return link;
    },

    resetLaunchSource() {
      self.wasOpenedByLink = false;
    },
  }));
