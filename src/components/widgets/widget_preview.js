import Sparkles from 'lucide-react-native/icons/sparkles';
import {useEffect} from 'react';
import {v4 as createUuid} from 'uuid';
import {getBoardLink, getNewNoteLink} from '../../widgets/links';
import {buildPage, getActionTimestamp} from '../../widgets/paging';
import {UnavailableWidget} from './unavailable_widget';
import {WidgetGrid} from './widget_grid';
import {WidgetHeader} from './widget_header';
import {WidgetMessage} from './widget_message';
import {WidgetSurface} from './widget_surface';

/**
 * A working widget. Like the native ones, it draws a snapshot with the pending
 * actions applied, and reports a tap as an action, a page index or a link.
 */
export function WidgetPreview({
  snapshot,
  actions = [],
  boardId,
  size,
  pageIndex,
  onPageIndexChange,
  onAction,
  onOpenLink,
}) {
  const page = buildPage(snapshot, actions, boardId, size, pageIndex);

  // Storing the clamped index keeps the page when the board grows again.
  useEffect(() => {
    if (page.status === 'ready' && page.pageIndex !== pageIndex) {
      onPageIndexChange(page.pageIndex);
    }
  }, [page.status, page.pageIndex, pageIndex, onPageIndexChange]);

  function toggleRow(row) {
    onAction({
      id: createUuid(),
      noteId: row.noteId,
      isCrossed: !row.isCrossed,
      timestamp: getActionTimestamp(Date.now(), row.timestamp),
    });
  }

  if (page.status !== 'ready') {
    return (
      <UnavailableWidget
        status={page.status}
        size={size}
        onPress={() => onOpenLink(getBoardLink(null))}
      />
    );
  }
  const hasNotes = page.columns[0].length > 0;
  return (
    <WidgetSurface look={page.look} size={size}>
      <WidgetHeader
        page={page}
        isSmall={size === 'small'}
        onOpenBoard={() => onOpenLink(getBoardLink(boardId))}
        onNewNote={() => onOpenLink(getNewNoteLink(boardId))}
        onPageIndexChange={onPageIndexChange}
      />
      {hasNotes ? (
        <WidgetGrid page={page} size={size} onRowPress={toggleRow} />
      ) : (
        <WidgetMessage
          icon={Sparkles}
          title="Board is clean"
          look={page.look}
        />
      )}
    </WidgetSurface>
  );
}
