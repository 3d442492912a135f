import {useWindowDimensions} from 'react-native';

const MAX_PHONE_LANDSCAPE_HEIGHT = 560;

/** scaledHeight is the window's height divided by the system's font scale. */
export function useWindowLayout() {
  const {width, height, fontScale} = useWindowDimensions();
  return {
    width,
    scaledHeight: height / fontScale,
    isPhoneLandscape: width > height && height <= MAX_PHONE_LANDSCAPE_HEIGHT,
  };
}
