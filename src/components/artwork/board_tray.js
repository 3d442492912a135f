import {StyleSheet, View} from 'react-native';
import {TRAY_HEIGHT, buildTraySvg} from '../../theme/artwork/frames';
import {FittedArtwork} from './fitted_artwork';

export {TRAY_HEIGHT};

/** The ledge under a board. */
export function BoardTray({look, style}) {
  return (
    <View style={[styles.tray, style]}>
      <FittedArtwork buildSvg={({width}) => buildTraySvg(look.frame, width)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    alignSelf: 'stretch',
    height: TRAY_HEIGHT,
    borderRadius: 5,
    borderBottomLeftRadius: 11,
    borderBottomRightRadius: 11,
    boxShadow: '0 5px 10px rgba(0, 0, 0, 0.22)',
  },
});
