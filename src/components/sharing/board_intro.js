import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {BoardPreview} from '../artwork/board_preview';
import {AppText} from '../controls/app_text';

const MESSAGE_WIDTH = 250;

/** A small picture of a board, above a line of explanation. */
export function BoardIntro({look, title, notes, message}) {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.intro}>
      <BoardPreview
        look={look}
        title={title}
        notes={notes}
        fontSize={14}
        style={styles.preview}
      />
      <AppText
        variant="callout"
        tone="secondaryText"
        align="center"
        style={{maxWidth: MESSAGE_WIDTH * fontScale}}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {alignItems: 'center', gap: SPACING.lg, paddingTop: SPACING.sm},
  preview: {width: 190, height: 132},
});
