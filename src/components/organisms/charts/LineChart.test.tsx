import {renderComponent} from '@dev/testing/renderComponent';
import {screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {LineChart, type Line} from './LineChart';

const HIDDEN = {includeHiddenElements: true};

/** A null value leaves its slot empty. */
function createLine(values: (number | null)[]): Line {
  return {
    color: 'consumption',
    points: values.flatMap((value, slotIndex) =>
      value === null ? [] : {slotIndex, value},
    ),
  };
}

function createChart(...lines: Line[]) {
  return <LineChart lines={lines} slotCount={7} labels={[]} readouts={[]} />;
}

/** Returns the vertices of each drawn line, the first of `lines` first. */
function listVertices() {
  return screen
    .UNSAFE_queryAllByType(Path)
    .reverse()
    .map(path =>
      [...String(path.props.d).matchAll(/[ML](\S+) (\S+)/g)].map(
        ([, x, y]) => ({x: Number(x), y: Number(y)}),
      ),
    );
}

/** The SVG has no width of its own and fills its parent. */
function getCanvasWidth() {
  const {style} = screen.UNSAFE_getByType(Svg).parent!.props;
  return StyleSheet.flatten(style).width;
}

describe('LineChart', () => {
  it('ends a line at its last point although another line continues', () => {
    renderComponent(createChart(createLine([1, 2]), createLine([1, 2, 3, 4])));

    expect(listVertices().map(vertices => vertices.length)).toEqual([2, 4]);
  });

  it('aligns a line that starts late with the slots of the others', () => {
    renderComponent(
      createChart(createLine([null, null, 3, 4]), createLine([1, 2, 3, 4])),
    );

    const [lateVertices, fullVertices] = listVertices();
    expect(lateVertices).toEqual(fullVertices!.slice(2));
  });

  it('redraws a line when a value changes within the same axis', () => {
    renderComponent(createChart(createLine([1, 4])));

    screen.rerender(createChart(createLine([4, 4])));

    const [first, second] = listVertices()[0]!;
    expect(first!.y).toBe(second!.y);
  });

  // A phone allocates a bitmap of the canvas's size for each line.
  it('keeps the canvas of a long line as narrow as that of a single point', () => {
    renderComponent(createChart(createLine([1])));
    const expectedWidth = getCanvasWidth();

    screen.rerender(createChart(createLine([1, 2, 3, 4, 5, 6, 7])));

    expect(getCanvasWidth()).toBe(expectedWidth);
  });

  it('fits a point in the last slot on the canvas', () => {
    renderComponent(
      createChart(createLine([null, null, null, null, null, null, 1])),
    );

    const {cx, r} = screen.UNSAFE_getByType(Circle).props;
    expect(getCanvasWidth()).toBeGreaterThan(cx + r);
  });

  it('draws a single point', () => {
    renderComponent(createChart(createLine([null, 5])));

    const {cx, cy} = screen.UNSAFE_getByType(Circle).props;
    expect(listVertices()).toEqual([[{x: cx, y: cy}]]);
  });

  it('draws a level line when all values are zero', () => {
    renderComponent(createChart(createLine([0, 0])));

    const [first, second] = listVertices()[0]!;
    expect(first!.y).not.toBeNaN();
    expect(first!.y).toBe(second!.y);
  });

  it('draws an axis without data', () => {
    renderComponent(createChart(createLine([])));

    expect(screen.getByText('0', HIDDEN)).toBeTruthy();
  });

  it('draws the running point hollow and apart from the line', () => {
    const runningPoint = {slotIndex: 2, value: 1};
    renderComponent(createChart({...createLine([1, 2]), runningPoint}));

    expect(screen.getByTestId('hollow-point', HIDDEN)).toBeTruthy();
    expect(listVertices()[0]).toHaveLength(2);
  });
});
