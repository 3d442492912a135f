import {
  isHiddenFromAccessibility,
  render,
  screen,
} from '@testing-library/react-native';
import {Text} from 'react-native';
import {BoardSurface} from '../../../src/components/artwork/board_surface';
import {getThemeLookIds, resolveLook} from '../../../src/theme/catalog';
import {getDrawings, reportLayout} from './support';

const SIZE = {width: 300, height: 200};

function createBoard(themeId, text = 'Buy milk') {
  return (
    <BoardSurface look={resolveLook(getThemeLookIds(themeId))}>
      <Text>{text}</Text>
    </BoardSurface>
  );
}

it('hides its drawing, but not its children, from screen readers', () => {
  render(createBoard('ocean'));
  reportLayout(SIZE);

  expect(isHiddenFromAccessibility(getDrawings()[0])).toBe(true);
  expect(screen.getByText('Buy milk')).toBeVisible();
});

it('does not redraw when only its children change', () => {
  render(createBoard('ocean'));
  reportLayout(SIZE);
  const previousProps = getDrawings()[0].props;

  screen.rerender(createBoard('ocean', 'Buy rice'));

  expect(getDrawings()[0].props).toBe(previousProps);
});

it('redraws when its look changes', () => {
  render(createBoard('ocean'));
  reportLayout(SIZE);

  screen.rerender(createBoard('chalkboard'));

  expect(getDrawings()[0].props.xml).toContain('fill="#263D35"');
});

it('shares no SVG id with another board', () => {
  render(
    <>
      {createBoard('ocean')}
      {createBoard('ocean')}
    </>,
  );
  reportLayout(SIZE);

  const ids = getDrawings().flatMap(({props}) =>
    props.xml.match(/ id="[^"]+"/g),
  );

  expect(ids).not.toHaveLength(0);
  expect([...new Set(ids)]).toEqual(ids);
});
