import PenLine from 'lucide-react-native/icons/pen-line';
import SearchX from 'lucide-react-native/icons/search-x';
import {StyleSheet} from 'react-native';
import {DEFAULT_THEME_ID, resolveLook} from '../../theme/catalog';
import {Touchable} from '../controls/touchable';
import {WidgetMessage} from './widget_message';
import {WidgetSurface} from './widget_surface';

const DEFAULT_LOOK = resolveLook({themeId: DEFAULT_THEME_ID});

const MESSAGES = {
  noSnapshot: {icon: PenLine, title: 'Open Squeaky to get started'},
  boardNotFound: {
    icon: SearchX,
    title: 'Board not found',
    detail: 'Edit this widget to choose another board.',
  },
};

/** A widget whose page has the status noSnapshot or boardNotFound. */
export function UnavailableWidget({status, size, onPress}) {
  return (
    <WidgetSurface size={size}>
      <Touchable role="link" onPress={onPress} style={styles.link}>
        <WidgetMessage {...MESSAGES[status]} look={DEFAULT_LOOK} />
      </Touchable>
    </WidgetSurface>
  );
}

const styles = StyleSheet.create({
  link: {flex: 1},
});
