import {useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import BaseReorderableList, {
  useReorderableDrag,
} from 'react-native-reorderable-list';
import {scheduleOnRN} from 'react-native-worklets';

const LONG_PRESS_MS = 300;
// The drag starts just after the long press, so a swipe stays with the pager.
const DRAG_ACTIVATION_MS = LONG_PRESS_MS + 20;

const getItemId = item => item.id;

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

/** A virtualized list. onDropInPlace(index) follows a drag that never moved. */
export function ReorderableList({onMove, onDropInPlace, ...props}) {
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
      onDragEnd: ({from}) => {
        'worklet';
        if (onDropInPlace && !hasMoved.get()) {
          scheduleOnRN(onDropInPlace, from);
        }
      },
    }),
    [hasMoved, onDropInPlace],
  );

  return (
    <BaseReorderableList
      {...props}
      {...dragHandlers}
      keyExtractor={getItemId}
      panGesture={panGesture}
      onReorder={({from, to}) => onMove(from, to)}
    />
  );
}
