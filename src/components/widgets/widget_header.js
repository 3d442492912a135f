import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, Text, View} from 'react-native';
import {FONTS} from '../../theme/tokens';
import {Touchable} from '../controls/touchable';
import {WidgetButton} from './widget_button';
import {WidgetPageLabel} from './widget_page_label';

/** The title, the ‹ › arrows and "+". In a small widget, arrows replace "+". */
export function WidgetHeader({
  page,
  isSmall,
  onOpenBoard,
  onNewNote,
  onPageIndexChange,
}) {
  const color = page.look.inkColor;
  const showsArrows = page.pageCount > 1;
  const showsNewNote = !(isSmall && showsArrows);
  return (
    <View style={[styles.header, isSmall && styles.smallHeader]}>
      <Touchable role="link" onPress={onOpenBoard} style={styles.titleLink}>
        <Text
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.title, isSmall && styles.smallTitle, {color}]}>
          {page.title}
        </Text>
      </Touchable>
      {showsArrows && (
        <PageArrows
          page={page}
          showsLabel={!isSmall}
          onPageIndexChange={onPageIndexChange}
        />
      )}
      {showsNewNote && (
        <WidgetButton
          icon={Plus}
          label="New note"
          color={color}
          onPress={onNewNote}
        />
      )}
    </View>
  );
}

function PageArrows({page, showsLabel, onPageIndexChange}) {
  const {pageIndex, pageCount, look} = page;
  // The label is as wide as its longest value, so that ‹ never moves.
  const minWidth = 16 + 15 * String(pageCount).length;
  return (
    <View style={styles.arrows}>
      <WidgetButton
        icon={ChevronLeft}
        label="Previous page"
        color={look.inkColor}
        isDisabled={pageIndex === 0}
        onPress={() => onPageIndexChange(pageIndex - 1)}
      />
      {showsLabel && (
        <WidgetPageLabel page={page} style={[styles.pageLabel, {minWidth}]} />
      )}
      <WidgetButton
        icon={ChevronRight}
        label="Next page"
        color={look.inkColor}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onPageIndexChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingTop: 2,
    paddingLeft: 10,
    paddingRight: 7,
  },
  smallHeader: {gap: 2, paddingRight: 4},
  titleLink: {flex: 1, alignSelf: 'stretch', justifyContent: 'center'},
  title: {fontFamily: FONTS.markerBold, fontSize: 18, textAlign: 'left'},
  smallTitle: {fontSize: 15},
  arrows: {flexDirection: 'row', alignItems: 'center'},
  pageLabel: {fontSize: 12, textAlign: 'center'},
});
