import {StyleSheet, Text} from 'react-native';

export function WidgetPageLabel({page, style}) {
  const pageNumber = page.pageIndex + 1;
  return (
    <Text
      aria-label={`Page ${pageNumber} of ${page.pageCount}`}
      aria-live="polite"
      allowFontScaling={false}
      style={[styles.label, {color: page.look.secondaryInkColor}, style]}>
      {`${pageNumber}/${page.pageCount}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {flexShrink: 0, fontWeight: '600', fontVariant: ['tabular-nums']},
});
