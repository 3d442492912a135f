import {screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {FakeLinks} from '../../dev/fakes/FakeLinks';
import {FakeStorage} from '../../dev/fakes/FakeStorage';
import {
  openUrl,
  pressButton,
  renderApp,
  startAppStore,
  typeText,
} from '../../test/render_app';
import {getBoardNames} from '../../test/stores';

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

describe('after Android recreates the activity', () => {
  it('reopens the editor with its text', async () => {
    const store = await renderApp();
    await pressButton('New note');
    typeText('Note text', 'Ric');

    screen.unmount();
    await renderApp(store);

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Ric');
  });

  it('follows a link although a dialog was open', async () => {
    const store = await renderApp();
    await pressButton('Boards');
    await pressButton('New board');
    screen.unmount();
    await renderApp(store);

    await openUrl(store, 'squeaky://new-note');

    expect(screen.getByLabelText('Note text')).toBeOnTheScreen();
  });

  it('does not apply a later answer to the dialog that was open', async () => {
    const store = await renderApp();
    await pressButton('Boards');
    await pressButton('Options for My board');
    await pressButton('Rename');
    screen.unmount();
    await renderApp(store);

    await pressButton('Boards');
    await pressButton('New board');
    typeText('Board name', 'Work');
    await pressButton('Save');

    expect(getBoardNames(store)).toEqual(['My board', 'Work']);
  });
});
