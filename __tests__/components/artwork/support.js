import {act, screen} from '@testing-library/react-native';
import {SvgXml} from 'react-native-svg';

/** Reports size to every mounted view that measures itself. */
export function reportLayout(size) {
  const views = screen.UNSAFE_root.findAll(
    node => node.type === 'View' && node.props.onLayout,
  );
  act(() => {
    views.forEach(view => view.props.onLayout({nativeEvent: {layout: size}}));
  });
}

export function getDrawings() {
  return screen.UNSAFE_queryAllByType(SvgXml);
}
