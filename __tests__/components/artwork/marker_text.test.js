import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {PixelRatio} from 'react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {Path} from 'react-native-svg';
import {MarkerText} from '../../../src/components/artwork/marker_text';
import {getDrawings, reportLayout} from './support';

const WIDTH = 200;
const LINE_HEIGHT = 29;

function createText(isCrossed) {
  return (
    <MarkerText
      text="Buy milk"
      color="#20242B"
      strokeStyle="chisel"
      seed="note-1"
      isCrossed={isCrossed}
    />
  );
}

function reportBox(lineCount) {
  reportLayout({width: WIDTH, height: lineCount * LINE_HEIGHT});
}

function reportLines(widths) {
  const lines = widths.map((width, index) => ({
    x: 0,
    y: index * LINE_HEIGHT,
    width,
    height: LINE_HEIGHT,
  }));
  fireEvent(screen.getByText('Buy milk'), 'textLayout', {nativeEvent: {lines}});
}

/** Returns the largest x coordinate of each stroke. */
function getStrokeLengths() {
  return screen
    .UNSAFE_queryAllByType(Path)
    .map(path => Math.max(...path.props.d.match(/(?<=L)\S+/g)));
}

function getHiddenWidth() {
  const {transform} = getAnimatedStyle(screen.getByTestId('crossing-strokes'));
  return transform[0].translateX;
}

function setFontScale(fontScale) {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
}

beforeEach(() => setFontScale(1));

it('mounts no SVG for open text', () => {
  render(createText(false));
  reportBox(1);

  expect(getDrawings()).toEqual([]);
});

it('draws one stroke per line height until line metrics arrive', () => {
  render(createText(true));
  reportBox(3);

  expect(getStrokeLengths()).toHaveLength(3);
});

it('estimates the lines at the system text size', () => {
  setFontScale(2);
  render(createText(true));
  reportLayout({width: WIDTH, height: 2 * LINE_HEIGHT});

  expect(getStrokeLengths()).toHaveLength(1);
});

it('fits each stroke to the width of its line', () => {
  render(createText(true));
  reportBox(2);
  reportLines([180, 60]);

  const [firstLength, secondLength] = getStrokeLengths();
  expect(firstLength - secondLength).toBeCloseTo(120, 0);
});

it('draws no stroke for a truncated line', () => {
  render(createText(true));
  reportBox(1);
  reportLines([180, 60]);

  expect(getStrokeLengths()).toHaveLength(1);
});

it('shows the whole stroke at once when it mounts crossed', () => {
  render(createText(true));
  reportBox(1);

  expect(getHiddenWidth()).toBe(0);
});

it('reveals the stroke over time when open text is crossed', () => {
  render(createText(false));
  screen.rerender(createText(true));
  reportBox(1);
  expect(getHiddenWidth()).toBe(WIDTH);

  act(() => jest.advanceTimersByTime(220));

  expect(getHiddenWidth()).toBe(0);
});

it('removes the stroke when the text is reopened', () => {
  render(createText(true));
  reportBox(1);

  screen.rerender(createText(false));

  expect(getDrawings()).toEqual([]);
});
