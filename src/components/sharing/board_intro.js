import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {BoardPreview} from '../artwork/board_preview';
import {AppText} from '../controls/app_text';

/** A small picture of a board, above a line of explanation. */
export function BoardIntro({look, title, notes, message}) {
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
        style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {alignItems: 'center', gap: SPACING.lg, paddingTop: SPACING.sm},
  preview: {width: 190, height: 132},
  message: {maxWidth: 250},
});
