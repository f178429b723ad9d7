import type {Entry, EntryKind} from '@domain/records';
import {LIGHT_COLORS as COLORS} from '@theme/colors';
import {
  createEntryFormatter,
  type ColumnName,
  type EntryCells,
} from './entryCells';
import {
  CONTENT_BOTTOM,
  CONTENT_WIDTH,
  MARGIN,
  TEXT_STYLES,
  type Alignment,
  type TextStyle,
} from './layout';
import {memoize} from '../memoize';
import type {ReportContext} from './report';
import {wrapText} from './wrapText';

interface ColumnLayout {
  /** The left edge, or the right edge of a right-aligned column. */
  x: number;
  maxWidth: number;
  alignment?: Alignment;
}

const LAYOUTS: Record<keyof EntryCells, ColumnLayout> = {
  date: {x: MARGIN + 8, maxWidth: 62},
  kind: {x: MARGIN + 78, maxWidth: 68},
  location: {x: MARGIN + 154, maxWidth: 96},
  bagType: {x: MARGIN + 258, maxWidth: 84},
  bags: {x: MARGIN + 382, maxWidth: 34, alignment: 'right'},
  weight: {x: MARGIN + 442, maxWidth: 54, alignment: 'right'},
  price: {x: MARGIN + 507, maxWidth: 59, alignment: 'right'},
  details: {x: MARGIN + 154, maxWidth: 353},
};

const COLUMN_NAMES: ColumnName[] = [
  'date',
  'kind',
  'location',
  'bagType',
  'bags',
  'weight',
  'price',
];

const KIND_STYLES: Record<EntryKind, TextStyle> = {
  purchase: {...TEXT_STYLES.strong, color: COLORS.purchaseText},
  consumption: {...TEXT_STYLES.body, color: COLORS.consumptionText},
  transfer: TEXT_STYLES.secondary,
  adjustment: TEXT_STYLES.secondary,
};

const HEADER_HEIGHT = 21;
const LINE_HEIGHT = 11;
const ROW_PADDING = 7;
const BASELINE_OFFSET = 12;

/** Draws the entries one page at a time. Names and notes wrap; figures shrink to fit. */
export class EntryTable {
  drawnCount = 0;
  private readonly formatEntry: (entry: Entry) => EntryCells;
  private readonly wrapLocation = this.createWrapper('location');
  private readonly wrapBagType = this.createWrapper('bagType');
  private readonly wrapDetails = this.createWrapper('details');

  constructor(private readonly context: ReportContext) {
    this.formatEntry = createEntryFormatter(context);
  }

  /** Draws the header and as many of the remaining entries as fit below `top`. */
  drawPage(top: number): void {
    const {entries} = this.context.content;
    this.drawHeader(top);
    let rowTop: number | null = top + HEADER_HEIGHT;
    while (rowTop !== null && this.drawnCount < entries.length) {
      rowTop = this.drawRow(entries[this.drawnCount] as Entry, rowTop);
    }
  }

  private createWrapper(name: keyof EntryCells): (text: string) => string[] {
    return memoize(text =>
      wrapText(text, LAYOUTS[name].maxWidth, part =>
        this.context.canvas.getTextWidth(part, TEXT_STYLES.body),
      ),
    );
  }

  private drawHeader(top: number): void {
    const {canvas, t} = this.context;
    canvas.drawBox(
      {x: MARGIN, y: top, width: CONTENT_WIDTH, height: HEADER_HEIGHT},
      COLORS.background,
      6,
    );
    for (const name of COLUMN_NAMES) {
      const label = t(`report.columns.${name}`);
      this.drawCell(name, [label], TEXT_STYLES.strong, top + 1.5);
    }
  }

  /** Returns the row's bottom, or null if the page has no room for it. */
  private drawRow(entry: Entry, top: number): number | null {
    const cells = this.formatEntry(entry);
    const locationLines = this.wrapLocation(cells.location);
    const bagTypeLines = this.wrapBagType(cells.bagType);
    const detailLines = this.wrapDetails(cells.details);
    const lineCount = Math.max(locationLines.length, bagTypeLines.length, 1);
    const detailsTop = top + lineCount * LINE_HEIGHT;
    const bottom = detailsTop + detailLines.length * LINE_HEIGHT + ROW_PADDING;
    if (bottom > CONTENT_BOTTOM) {
      return null;
    }
    const {body, secondary} = TEXT_STYLES;
    this.drawCell('date', [cells.date], body, top);
    this.drawCell('kind', [cells.kind], KIND_STYLES[entry.kind], top);
    this.drawCell('location', locationLines, body, top);
    this.drawCell('bagType', bagTypeLines, body, top);
    this.drawCell('bags', [cells.bags], body, top);
    this.drawCell('weight', [cells.weight], body, top);
    this.drawCell('price', cells.price ? [cells.price] : [], body, top);
    this.drawCell('details', detailLines, secondary, detailsTop);
    this.context.canvas.drawHorizontalLine(
      {x: MARGIN, y: bottom, width: CONTENT_WIDTH},
      COLORS.muted,
    );
    this.drawnCount += 1;
    return bottom;
  }

  private drawCell(
    name: keyof EntryCells,
    lines: string[],
    style: TextStyle,
    top: number,
  ): void {
    const {x, maxWidth, alignment} = LAYOUTS[name];
    lines.forEach((line, index) => {
      const y = top + BASELINE_OFFSET + index * LINE_HEIGHT;
      this.context.canvas.drawText(line, style, {x, y, maxWidth, alignment});
    });
  }
}
