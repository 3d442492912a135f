import {Children, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const SWIPE_START_DISTANCE = 12;
const PAGE_TURN_DISTANCE = 50;

/** The part of react-native-pager-view that the app uses, on pointer events. */
export function FakePager({ref, initialPage, onPageSelected, style, children}) {
  const [pageIndex, setPageIndex] = useState(initialPage);
  const [swipeOffset, setSwipeOffset] = useState(null);
  const pressPoint = useRef(null);
  useImperativeHandle(ref, () => ({setPageWithoutAnimation: setPageIndex}));

  function followPointer({
    buttons,
    clientX,
    clientY,
    currentTarget,
    pointerId,
  }) {
    if (!buttons || !pressPoint.current) {
      return;
    }
    const offset = clientX - pressPoint.current.clientX;
    const verticalDistance = Math.abs(clientY - pressPoint.current.clientY);
    if (
      swipeOffset !== null ||
      Math.abs(offset) > Math.max(SWIPE_START_DISTANCE, verticalDistance)
    ) {
      currentTarget.setPointerCapture(pointerId);
      setSwipeOffset(offset);
    }
  }

  function finishSwipe() {
    const position = pageIndex - Math.sign(swipeOffset);
    if (
      Math.abs(swipeOffset) > PAGE_TURN_DISTANCE &&
      position >= 0 &&
      position < Children.count(children)
    ) {
      setPageIndex(position);
      onPageSelected({nativeEvent: {position}});
    }
    pressPoint.current = null;
    setSwipeOffset(null);
  }

  const transform = `translateX(calc(${-100 * pageIndex}% + ${swipeOffset ?? 0}px))`;
  return (
    <View
      onPointerDown={({clientX, clientY}) => {
        pressPoint.current = {clientX, clientY};
      }}
      onPointerMove={followPointer}
      onPointerUp={finishSwipe}
      onPointerCancel={finishSwipe}
      onMoveShouldSetResponderCapture={() => swipeOffset !== null}
      style={[style, styles.viewport]}>
      <View
        style={[
          styles.pages,
          swipeOffset === null && styles.settling,
          {transform},
        ]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {overflow: 'clip', touchAction: 'pan-y'},
  pages: {flex: 1, flexDirection: 'row'},
  settling: {transitionProperty: 'transform', transitionDuration: '250ms'},
});
