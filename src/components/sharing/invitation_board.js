import {StyleSheet, View} from 'react-native';
import {
  DEFAULT_THEME_ID,
  getThemeLookIds,
  resolveLook,
} from '../../theme/catalog';
import {FONT_SCALE_CAP, SPACING} from '../../theme/tokens';
import {BoardSurface} from '../artwork/board_surface';
import {BoardTitle} from '../artwork/board_title';
import {MarkerArt} from '../artwork/marker_art';
import {AppText} from '../controls/app_text';

const LOOK = resolveLook(getThemeLookIds(DEFAULT_THEME_ID));

/** An invitation, written on a whiteboard. */
export function InvitationBoard({boardName, inviterName}) {
  return (
    <BoardSurface look={LOOK} frameWidth={8} style={styles.board}>
      <View style={styles.content}>
        <AppText
          variant="note"
          maxFontSizeMultiplier={FONT_SCALE_CAP}
          style={styles.inviter}>
          {`${inviterName || 'Someone'} invites you to`}
        </AppText>
        <BoardTitle text={boardName} look={LOOK} />
      </View>
      <View style={styles.marker}>
        <MarkerArt markerSet={LOOK.markerSet} width={88} />
      </View>
    </BoardSurface>
  );
}

const styles = StyleSheet.create({
  board: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    marginTop: SPACING.sm,
  },
  content: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xxl,
    paddingBottom: 2 * SPACING.xxl,
  },
  inviter: {color: LOOK.secondaryInkColor},
  marker: {position: 'absolute', right: SPACING.section, bottom: 0},
});
