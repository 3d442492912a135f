import {StyleSheet} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';

export function Wallpaper() {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="wallpaper" x1="0" y1="0" x2="0.5" y2="1">
          <Stop offset="0" stopColor="#2C4A8F" />
          <Stop offset="0.55" stopColor="#6A55A3" />
          <Stop offset="1" stopColor="#C8687E" />
        </LinearGradient>
      </Defs>
      <Rect width="100" height="100" fill="url(#wallpaper)" />
      <Path d="M0 52Q25 36 55 44T100 30V100H0Z" fill="#1B1E4B" opacity={0.14} />
      <Path d="M0 70Q30 84 60 74T100 76V100H0Z" fill="#1B1E4B" opacity={0.2} />
    </Svg>
  );
}
