import {StyleSheet, View} from 'react-native';
import {useColors} from '../../theme/use_colors';

export function Separator() {
  const colors = useColors();
  return (
    <View style={[styles.separator, {backgroundColor: colors.separator}]} />
  );
}

const styles = StyleSheet.create({separator: {height: 1}});
