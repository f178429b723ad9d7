import {createAxisScale} from '@domain/axisScale';
import {CHARACTER_WIDTH, createPlot, layOutLabels, listTapAreas} from './plot';

/** The plot's width on a phone that is 320 points wide. */
const SMALL_WIDTH = 210;
const SCALE = createAxisScale([600]);
const MONTH_NAMES = 'Oct Nov Dec Jan Feb Mar Apr May Jun Jul Aug Sep'.split(
  ' ',
);

function listTexts(texts: string[], getNarrowText: (text: string) => string) {
  const labels = texts.map((text, slotIndex) => ({
    slotIndex,
    text,
    narrowText: getNarrowText(text),
  }));
  const plot = createPlot(SMALL_WIDTH, labels.length, SCALE);
  return layOutLabels(labels, plot, CHARACTER_WIDTH).map(({text}) => text);
}

describe('layOutLabels', () => {
  it('keeps the names of seven months', () => {
    const names = MONTH_NAMES.slice(0, 7);
    expect(listTexts(names, name => name[0]!)).toEqual(names);
  });

  it('shortens twelve months to their initials and omits none', () => {
    expect(listTexts(MONTH_NAMES, name => name[0]!).join('')).toBe(
      'ONDJFMAMJJAS',
    );
  });

  it('labels every second of ten seasons, including the latest', () => {
    const seasons = Array.from(
      {length: 10},
      (_, index) => `${2017 + index}–${18 + index}`,
    );
    expect(listTexts(seasons, season => season.slice(2))).toEqual([
      '18–19',
      '20–21',
      '22–23',
      '24–25',
      '26–27',
    ]);
  });
});

describe('listTapAreas', () => {
  it('divides the plot halfway between neighbours', () => {
    const readouts = [{slotIndex: 1}, {slotIndex: 6}, {slotIndex: 7}];
    expect(listTapAreas(readouts, createPlot(100, 10, SCALE))).toMatchObject([
      {left: 0, width: 40},
      {left: 40, width: 30},
      {left: 70, width: 30},
    ]);
  });
});
