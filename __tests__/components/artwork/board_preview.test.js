import {render, screen} from '@testing-library/react-native';
import {BoardPreview} from '../../../src/components/artwork/board_preview';
import {getThemeLookIds, resolveLook} from '../../../src/theme/catalog';
import {reportLayout} from './support';

it('shows only the notes whose rows fit completely', () => {
  const look = resolveLook(getThemeLookIds('classic'));
  const notes = ['Rice', 'Basil', 'Lemons'].map(text => ({
    id: text,
    text,
    colorId: 'black',
    crossedAt: null,
  }));
  render(
    <BoardPreview look={look} title="Today" notes={notes} fontSize={20} />,
  );

  reportLayout({width: 200, height: 90});

  expect(screen.getByText('Basil')).toBeVisible();
  expect(screen.queryByText('Lemons')).toBeNull();
});
