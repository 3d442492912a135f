import {View} from 'react-native';
import {useSheetRef} from 'react-native-actions-sheet';
import {Row} from '../cells/row';
import {DialogSheet} from './sheet';

export function MenuSheet({payload: {title, items}}) {
  const sheetRef = useSheetRef();
  return (
    <DialogSheet title={title}>
      <View>
        {items.map(({id, ...rowProps}) => (
          <Row
            key={id}
            {...rowProps}
            onPress={() => sheetRef.current.hide(id)}
          />
        ))}
      </View>
    </DialogSheet>
  );
}
