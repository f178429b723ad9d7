import {renderComponent} from '@dev/testing/renderComponent';
import {fireEvent, screen} from '@testing-library/react-native';
import {LIGHT_COLORS} from '@theme/colors';
import {StyleSheet} from 'react-native';
import {BarChart} from './BarChart';

const HIDDEN = {includeHiddenElements: true};

function createChart(values: number[]) {
  return (
    <BarChart
      color="consumption"
      values={values}
      labels={[]}
      readouts={values.map((value, slotIndex) => ({
        slotIndex,
        title: `Month ${slotIndex}`,
        values: [`${value} kg`],
      }))}
      defaultSlotIndex={0}
    />
  );
}

/** Returns the height of each bar that has `color`. A bar's fill takes the height of its container. */
function listBarHeights(color = LIGHT_COLORS.consumption) {
  return screen.UNSAFE_root.findAll(
    node =>
      typeof node.type === 'string' &&
      StyleSheet.flatten(node.props.style)?.backgroundColor === color,
  ).map(fill => StyleSheet.flatten(fill.parent!.parent!.props.style).height);
}

describe('BarChart', () => {
  it('draws bars in proportion to the axis', () => {
    renderComponent(createChart([150, 600]));

    expect(listBarHeights()).toEqual([35, 140]);
  });

  it('draws an axis without data', () => {
    renderComponent(createChart([]));

    expect(screen.getByText('0', HIDDEN)).toBeTruthy();
  });

  it('draws a grey stub for each zero when all values are zero', () => {
    renderComponent(createChart([0, 0]));

    expect(listBarHeights(LIGHT_COLORS.muted)).toEqual([3, 3]);
  });

  it('resizes a bar when its value changes', () => {
    renderComponent(createChart([150, 600]));

    screen.rerender(createChart([300, 600]));

    expect(listBarHeights()).toEqual([70, 140]);
  });

  it('shows the exact figure of the tapped bar in place of the default', () => {
    renderComponent(createChart([150, 525]));

    fireEvent.press(screen.getByRole('button', {name: 'Month 1: 525 kg'}));

    expect(screen.getByText('525 kg', HIDDEN)).toBeTruthy();
    expect(screen.queryByText('150 kg', HIDDEN)).toBeNull();
  });
});
