import {StyleSheet, Text, View} from 'react-native';
import {FONTS} from '../../theme/tokens';

/** What a widget shows when it has no notes to list. */
export function WidgetMessage({icon: Icon, title, detail, look}) {
  return (
    <View style={styles.message}>
      <Icon size={28} color={look.accentColor} />
      <Text
        allowFontScaling={false}
        style={[styles.title, {color: look.inkColor}]}>
        {title}
      </Text>
      {detail && (
        <Text
          allowFontScaling={false}
          style={[styles.detail, {color: look.secondaryInkColor}]}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingBottom: 10,
  },
  title: {fontFamily: FONTS.marker, fontSize: 15, textAlign: 'center'},
  detail: {fontSize: 12, lineHeight: 16, textAlign: 'center'},
});
