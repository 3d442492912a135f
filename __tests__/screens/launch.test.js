import {screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {FakeLinks} from '../../dev/fakes/FakeLinks';
import {FakeStorage} from '../../dev/fakes/FakeStorage';
import {pressButton, renderApp, startAppStore} from '../../test/render_app';

it('opens the editor on a cold start from the Lock Screen', async () => {
  const links = new FakeLinks('squeaky://new-note');

  await renderApp(await startAppStore({links}));

  expect(screen.getByLabelText('Note text')).toBeOnTheScreen();
});

it('asks for an update when the data has a newer format', async () => {
  const storage = new FakeStorage(new Map([['formatVersion', '2']]));

  await renderApp(await startAppStore({storage}));

  expect(screen.getByText('Update Squeaky')).toBeVisible();
});

it('recovers from a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Pager = jest.fn(() => {
    throw new Error('Render failed');
  });
  await renderApp(await startAppStore({Pager}));
  Pager.mockImplementation(props => <View {...props} />);

  await pressButton('Try again');

  expect(screen.getByRole('header', {name: 'My board'})).toBeVisible();
});
