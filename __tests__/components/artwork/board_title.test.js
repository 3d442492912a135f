import {render, screen} from '@testing-library/react-native';
import {BoardTitle} from '../../../src/components/artwork/board_title';
import {getThemeLookIds, resolveLook} from '../../../src/theme/catalog';

it('presents the name of the board as a header', () => {
  render(
    <BoardTitle text="Today" look={resolveLook(getThemeLookIds('snow'))} />,
  );

  expect(screen.getByRole('header', {name: 'Today'})).toBeVisible();
});
