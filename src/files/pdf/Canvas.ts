import {
  beginText,
  drawSvgPath,
  endText,
  fill,
  moveText,
  PDFName,
  rectangle,
  rgb,
  setFillingColor,
  setFontAndSize,
  showText,
  type Color,
  type PDFOperator,
  type PDFPage,
} from 'pdf-lib';
import {PAGE_HEIGHT, type Alignment, type Box, type TextStyle} from './layout';
import {memoize} from '../memoize';
import type {ReportFont} from './ReportFont';

export type ReportFonts = Record<TextStyle['weight'], ReportFont>;

interface TextPosition {
  /** The text's left end, centre or right end, according to `alignment`. */
  x: number;
  /** The baseline. */
  y: number;
  alignment?: Alignment;
  /** Wider text is drawn at a smaller size. */
  maxWidth?: number;
}

const OFFSET_RATIOS: Record<Alignment, number> = {
  left: 0,
  center: 0.5,
  right: 1,
};

function parseColor(hexColor: string): Color {
  const getChannel = (index: number): number =>
    roundNumber(parseInt(hexColor.slice(index, index + 2), 16) / 255);
  return rgb(getChannel(1), getChannel(3), getChannel(5));
}

const getColorOperator = memoize((hexColor: string) =>
  setFillingColor(parseColor(hexColor)),
);

/** Shortens the numbers in the file. */
function roundNumber(value: number): number {
  return Math.round(value * 1000) / 1000;
}

/** Collects drawing operators until `flush` adds them to a page. */
export class Canvas {
  private operators: PDFOperator[] = [];
  private color: string | null = null;
  private textStyle: TextStyle | null = null;

  constructor(private readonly fonts: ReportFonts) {}

  getTextWidth(text: string, {weight, size}: TextStyle): number {
    return this.fonts[weight].getWidth(text, size);
  }

  drawText(text: string, style: TextStyle, position: TextPosition): void {
    const {x, y, alignment = 'left', maxWidth = Infinity} = position;
    const fullWidth = this.getTextWidth(text, style);
    const left = x - Math.min(fullWidth, maxWidth) * OFFSET_RATIOS[alignment];
    this.setTextStyle(
      fullWidth > maxWidth
        ? {...style, size: (style.size * maxWidth) / fullWidth}
        : style,
    );
    this.operators.push(
      beginText(),
      moveText(roundNumber(left), roundNumber(PAGE_HEIGHT - y)),
      showText(this.fonts[style.weight].getGlyphIds(text)),
      endText(),
    );
  }

  drawHorizontalLine({x, y, width}: Omit<Box, 'height'>, color: string): void {
    this.setColor(color);
    this.operators.push(
      rectangle(x, roundNumber(PAGE_HEIGHT - y), roundNumber(width), 0.5),
      fill(),
    );
  }

  drawBox({x, y, width, height}: Box, color: string, maxRadius: number): void {
    const radius = Math.min(maxRadius, width / 2, height / 2);
    const arc = `A${radius} ${radius} 0 0 1`;
    const path = [
      `M${radius} 0`,
      `H${width - radius} ${arc} ${width} ${radius}`,
      `V${height - radius} ${arc} ${width - radius} ${height}`,
      `H${radius} ${arc} 0 ${height - radius}`,
      `V${radius} ${arc} ${radius} 0Z`,
    ].join(' ');
    this.drawPath(path, color, {x, y, scale: 1});
  }

  /** `path` is SVG path data. */
  drawPath(
    path: string,
    color: string,
    {x, y, scale}: {x: number; y: number; scale: number},
  ): void {
    this.operators.push(
      ...drawSvgPath(path, {
        x,
        y: PAGE_HEIGHT - y,
        scale,
        color: parseColor(color),
        borderColor: undefined,
        borderWidth: 0,
      }),
    );
  }

  /** Compresses now, since `pushOperators` would leave that to `save`, which has no progress and cannot be cancelled. */
  flush({doc: {context}, node}: PDFPage): void {
    for (const [weight, {font}] of Object.entries(this.fonts)) {
      node.setFontDictionary(PDFName.of(weight), font.ref);
    }
    const stream = context.flateStream(this.operators.join('\n'));
    node.addContentStream(context.register(stream));
    this.operators = [];
    this.color = null;
    this.textStyle = null;
  }

  private setColor(color: string): void {
    if (color !== this.color) {
      this.color = color;
      this.operators.push(getColorOperator(color));
    }
  }

  private setTextStyle(style: TextStyle): void {
    const {weight, size, color} = style;
    this.setColor(color);
    if (weight !== this.textStyle?.weight || size !== this.textStyle.size) {
      this.textStyle = style;
      this.operators.push(setFontAndSize(weight, size));
    }
  }
}
