import {useWindowDimensions} from 'react-native';

const MAX_PHONE_LANDSCAPE_HEIGHT = 560;

export function useIsPhoneLandscape() {
  const {width, height} = useWindowDimensions();
  return width > height && height <= MAX_PHONE_LANDSCAPE_HEIGHT;
}
