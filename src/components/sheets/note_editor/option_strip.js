import {ScrollView, StyleSheet} from 'react-native';

/** A horizontal row of options that keeps the keyboard open when tapped. */
export function OptionStrip({label, contentStyle, children}) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={contentStyle}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({strip: {flexGrow: 0, flexShrink: 0}});
