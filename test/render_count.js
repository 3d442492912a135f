import {screen} from '@testing-library/react-native';

/** Returns how many instances of Component receive new props during action. */
export async function countRenders(Component, action) {
  const listProps = () =>
    screen.UNSAFE_getAllByType(Component).map(({props}) => props);
  const propsBefore = new Set(listProps());
  await action();
  return listProps().filter(props => !propsBefore.has(props)).length;
}
