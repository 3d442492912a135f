import {useCallback, useMemo, useRef, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import BaseReorderableList, {
  useReorderableDrag,
} from 'react-native-reorderable-list';
import {scheduleOnRN} from 'react-native-worklets';

const LONG_PRESS_MS = 300;
// The drag starts just after the long press, so a swipe stays with the pager.
const DRAG_ACTIVATION_MS = LONG_PRESS_MS + 20;
const DROP_TIMEOUT_MS = 400;

/**
 * Returns the props that let a row's Pressable be dragged, and that give screen
 * readers actions to move it, after the given {name, label, onAction} actions.
 */
export function useReorderProps(moveBy, otherActions = []) {
  const actions = [
    ...otherActions,
    {name: 'moveUp', label: 'Move up', onAction: () => moveBy(-1)},
    {name: 'moveDown', label: 'Move down', onAction: () => moveBy(1)},
  ];
  return {
    delayLongPress: LONG_PRESS_MS,
    onLongPress: useReorderableDrag(),
    accessibilityActions: actions.map(({name, label}) => ({name, label})),
    onAccessibilityAction: ({nativeEvent}) =>
      actions.find(({name}) => name === nativeEvent.actionName)?.onAction(),
  };
}

/**
 * The library skips onReorder when a row is dropped exactly on its target
 * offset. Returns handlers that call onMove once in either case, and a key suffix
 * that changes when the displaced rows must be remounted.
 */
function useDropCommit(onMove) {
  const pendingDrop = useRef(null);
  const [keySuffix, setKeySuffix] = useState(0);

  const commitDrop = useCallback(() => {
    if (pendingDrop.current) {
      onMove(pendingDrop.current.from, pendingDrop.current.to);
      pendingDrop.current = null;
    }
  }, [onMove]);

  const scheduleDrop = useCallback(
    drop => {
      pendingDrop.current = drop;
      setTimeout(() => {
        if (pendingDrop.current === drop) {
          commitDrop();
          setKeySuffix(suffix => suffix + 1);
        }
      }, DROP_TIMEOUT_MS);
    },
    [commitDrop],
  );

  return {commitDrop, scheduleDrop, keySuffix};
}

/** A virtualized list. onDropInPlace(index) follows a drag that never moved. */
export function ReorderableList({onMove, onDropInPlace, ...props}) {
  const {commitDrop, scheduleDrop, keySuffix} = useDropCommit(onMove);
  const hasMoved = useSharedValue(false);
  const panGesture = useMemo(
    () => Gesture.Pan().activateAfterLongPress(DRAG_ACTIVATION_MS),
    [],
  );
  const dragHandlers = useMemo(
    () => ({
      onDragStart: () => {
        'worklet';
        hasMoved.set(false);
      },
      onIndexChange: () => {
        'worklet';
        hasMoved.set(true);
      },
      onDragEnd: ({from, to}) => {
        'worklet';
        if (from !== to) {
          scheduleOnRN(scheduleDrop, {from, to});
        } else if (onDropInPlace && !hasMoved.get()) {
          scheduleOnRN(onDropInPlace, from);
        }
      },
    }),
    [hasMoved, onDropInPlace, scheduleDrop],
  );

  return (
    <BaseReorderableList
      {...props}
      {...dragHandlers}
      keyExtractor={item => `${item.id}:${keySuffix}`}
      panGesture={panGesture}
      onReorder={commitDrop}
    />
  );
}
