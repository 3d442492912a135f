import {useColorScheme} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS} from './tokens';

/** Returns the color tokens for the system's light or dark mode. */
export function useColors() {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
