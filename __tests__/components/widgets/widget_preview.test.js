import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {WidgetPreview} from '../../../src/components/widgets/widget_preview';
import fixture from '../../../test/vectors/widget_snapshot.json';

const [TODAY, GROCERIES, EMPTY_BOARD] = fixture.boards;

/** Stores the page index and the actions, as a widget's host does. */
function Widget(props) {
  const [pageIndex, setPageIndex] = useState(0);
  const [actions, setActions] = useState([]);
  return (
    <WidgetPreview
      snapshot={fixture}
      actions={actions}
      boardId={GROCERIES.id}
      size="medium"
      pageIndex={pageIndex}
      onPageIndexChange={setPageIndex}
      onAction={action => setActions([...actions, action])}
      {...props}
    />
  );
}

function createSnapshot({noteCount}) {
  const notes = GROCERIES.notes.slice(0, noteCount);
  return {...fixture, boards: [{...GROCERIES, notes}]};
}

function queryButton(name) {
  return screen.queryByRole('button', {name});
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
}

function getRow(name) {
  return screen.getByRole('checkbox', {name});
}

function getRowNames() {
  return screen
    .queryAllByRole('checkbox')
    .map(row => row.props.accessibilityLabel);
}

describe('paging', () => {
  it('shows the next notes after ›', () => {
    render(<Widget />);

    pressButton('Next page');

    expect(getRowNames()).toEqual(['Parmesan', 'Rice']);
    expect(screen.getByLabelText('Page 2 of 2')).toHaveTextContent('2/2');
  });

  it('returns to the previous notes after ‹', () => {
    render(<Widget />);
    const firstPageNames = getRowNames();
    pressButton('Next page');

    pressButton('Previous page');

    expect(getRowNames()).toEqual(firstPageNames);
  });

  it('has no arrows and no page label with one page', () => {
    render(<Widget size="large" />);

    expect(queryButton('Previous page')).toBeNull();
    expect(queryButton('Next page')).toBeNull();
    expect(screen.queryByText('1/1')).toBeNull();
  });

  it('disables ‹ on the first page', () => {
    render(<Widget />);

    expect(queryButton('Previous page')).toBeDisabled();
  });

  it('does not open the app for › on the last page', () => {
    const onOpenLink = jest.fn();
    render(<Widget onOpenLink={onOpenLink} />);
    pressButton('Next page');

    pressButton('Next page');

    expect(queryButton('Next page')).toBeDisabled();
    expect(onOpenLink).not.toHaveBeenCalled();
  });

  it('keeps the page when notes are added', () => {
    render(<Widget size="small" snapshot={createSnapshot({noteCount: 5})} />);
    pressButton('Next page');

    screen.rerender(<Widget size="small" />);

    expect(screen.getByText('2/3')).toBeOnTheScreen();
  });

  it('stays on the last remaining page when a wiped board grows again', () => {
    render(<Widget size="small" />);
    pressButton('Next page');
    pressButton('Next page');

    screen.rerender(
      <Widget size="small" snapshot={createSnapshot({noteCount: 5})} />,
    );
    screen.rerender(<Widget size="small" />);

    expect(screen.getByText('2/3')).toBeOnTheScreen();
  });

  it('keeps the page while the snapshot is unreadable', () => {
    render(<Widget />);
    pressButton('Next page');

    screen.rerender(<Widget snapshot={null} />);
    screen.rerender(<Widget />);

    expect(screen.getByText('2/2')).toBeOnTheScreen();
  });

  it('replaces "+" with the arrows in a small widget of several pages', () => {
    render(<Widget size="small" />);

    expect(queryButton('Next page')).toBeOnTheScreen();
    expect(queryButton('New note')).toBeNull();
  });

  it('keeps "+" in a small widget of one page', () => {
    render(<Widget size="small" boardId={TODAY.id} />);

    expect(queryButton('New note')).toBeOnTheScreen();
  });
});

describe('rows', () => {
  it('reports a tap as the target state, stamped above the note', () => {
    const onAction = jest.fn();
    const crossedNote = GROCERIES.notes[1];
    render(<Widget onAction={onAction} />);

    fireEvent.press(getRow(crossedNote.text));

    const [action] = onAction.mock.lastCall;
    expect(action).toMatchObject({noteId: crossedNote.id, isCrossed: false});
    expect(action.timestamp).toBeGreaterThan(crossedNote.timestamp);
  });

  it('draws a pending action before the snapshot changes', () => {
    render(<Widget />);

    fireEvent.press(getRow('Basil'));

    expect(getRow('Basil')).toBeChecked();
  });

  it.each(['small', 'medium', 'large'])(
    'names the board of each row in a %s widget of all boards',
    size => {
      render(<Widget size={size} boardId={null} />);

      expect(screen.getAllByText('Today')).toHaveLength(TODAY.notes.length);
      expect(getRow('Buy milk, Today')).toBeOnTheScreen();
    },
  );
});

describe('links', () => {
  it.each([
    ['one board', GROCERIES.id, `squeaky://new-note?boardId=${GROCERIES.id}`],
    ['all boards', null, 'squeaky://new-note'],
  ])('opens the editor from "+" for %s', (_, boardId, expected) => {
    const onOpenLink = jest.fn();
    render(<Widget boardId={boardId} onOpenLink={onOpenLink} />);

    pressButton('New note');

    expect(onOpenLink).toHaveBeenCalledWith(expected);
  });

  it.each([
    ['Groceries', GROCERIES.id, `squeaky://board/${GROCERIES.id}`],
    ['All boards', null, 'squeaky://board'],
    ['Board not found', 'erased-board', 'squeaky://board'],
  ])('opens the app from the title "%s"', (title, boardId, expected) => {
    const onOpenLink = jest.fn();
    render(<Widget boardId={boardId} onOpenLink={onOpenLink} />);

    fireEvent.press(screen.getByText(title));

    expect(onOpenLink).toHaveBeenCalledWith(expected);
  });
});

describe('messages', () => {
  it('says that an empty board is clean', () => {
    render(<Widget boardId={EMPTY_BOARD.id} />);

    expect(screen.getByText('Board is clean')).toBeOnTheScreen();
  });

  it('shows how to replace a missing board instead of any notes', () => {
    render(<Widget boardId="erased-board" />);

    expect(
      screen.getByText('Edit this widget to choose another board.'),
    ).toBeOnTheScreen();
    expect(getRowNames()).toEqual([]);
  });

  it('asks to open the app when there is no snapshot', () => {
    render(<Widget snapshot={null} />);

    expect(screen.getByText('Open Squeaky to get started')).toBeOnTheScreen();
  });
});
