/** Events of one actor, board and type share a notification for ten minutes. */
import {formatCount} from '../../utils/text';
import {getBoardLink} from '../../widgets/links';

export const GROUP_DURATION_MS = 10 * 60 * 1000;

const EVENT_TYPES = {
  note_added: {verb: 'added', settingName: 'notifyAdded'},
  note_checked: {verb: 'crossed off', settingName: 'notifyChecked'},
};

export function isEventEnabled({type}, settings) {
  return settings[EVENT_TYPES[type]?.settingName] === true;
}

/**
 * Returns the groups that are still open at the time of event. The last one is
 * the event's own, and counts it. A group's id is that of its first event.
 */
export function addEventToGroups(groups, event) {
  const key = `${event.sharedBoardId}:${event.actorId}:${event.type}`;
  const timestamp = Date.parse(event.at);
  const openGroups = groups.filter(
    ({startedAt}) => timestamp - startedAt < GROUP_DURATION_MS,
  );
  const group = openGroups.find(openGroup => openGroup.key === key) ?? {
    id: event.id,
    key,
    startedAt: timestamp,
    eventCount: 0,
  };
  return [
    ...openGroups.filter(openGroup => openGroup !== group),
    {...group, eventCount: group.eventCount + 1},
  ];
}

/** Returns the notification of group, whose latest event is given. */
export function createNotification(group, event, board) {
  const subject =
    group.eventCount === 1
      ? `“${event.noteText}”`
      : formatCount(group.eventCount, 'note');
  return {
    id: group.id,
    title: board.name,
    body: `${event.actorName || 'Someone'} ${EVENT_TYPES[event.type].verb} ${subject}`,
    url: getBoardLink(board.id),
  };
}
