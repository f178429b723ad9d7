import {DARK_COLORS, LIGHT_COLORS} from './colors';
import {FILLS, TINTS, type ColorPair} from './tones';

const TEXT_COLORS = [
  'text',
  'secondaryText',
  'purchaseText',
  'consumptionText',
  'dangerText',
  'successText',
] as const;

const COLOR_PAIRS: ColorPair[] = [
  ...Object.values(TINTS),
  ...Object.values(FILLS),
  ...TEXT_COLORS.flatMap((foreground): ColorPair[] => [
    {background: 'background', foreground},
    {background: 'surface', foreground},
  ]),
  {background: 'muted', foreground: 'secondaryText'},
  {background: 'hero', foreground: 'heroSecondaryText'},
  {background: 'toast', foreground: 'accent'},
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g)!.map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(...hexColors: string[]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('has 4.5:1 text contrast in the %s theme', (_name, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    ({background, foreground}) =>
      getContrast(colors[background], colors[foreground]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
