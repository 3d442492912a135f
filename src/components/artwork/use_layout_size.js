import {useCallback, useState} from 'react';

/**
 * Returns [size, onLayout]. size is null until the view has an area, and keeps
 * its value while the view is hidden.
 */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(event => {
    const {width, height} = event.nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize(previous =>
        previous?.width === width && previous.height === height
          ? previous
          : {width, height},
      );
    }
  }, []);
  return [size, onLayout];
}
