import type {Formatter} from '@i18n/formatter';
import {i18n} from '@i18n/i18n';
import fontkit from '@pdf-lib/fontkit';
import type {Files} from '@services/services';
import {FONTS} from '@theme/typography';
import {PDFDocument} from 'pdf-lib';
import {yieldToInterface} from '../yieldToInterface';
import {Canvas} from './Canvas';
import {EntryTable} from './EntryTable';
import {
  CONTENT_RIGHT,
  MARGIN,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  TEXT_STYLES,
  type TextStyle,
} from './layout';
import {drawMonthlyChart} from './monthlyChart';
import {APP_NAME, drawFooter, drawPageHeader} from './pageFrame';
import type {ReportContent, ReportContext} from './report';
import {ReportFont} from './ReportFont';
import {drawTotalsCard} from './totalsCard';

interface PdfOptions {
  formatter: Formatter;
  readFont: Files['readFont'];
  /** Called after each page with the share of the entries that are drawn, from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: Pick<AbortSignal, 'aborted'>;
}

const SECTION_GAP = 20;
const FOOTER_BATCH_SIZE = 10;

async function embedFont(
  document: PDFDocument,
  weight: TextStyle['weight'],
  readFont: Files['readFont'],
): Promise<ReportFont> {
  const bytes = await readFont(`${FONTS[weight]}.ttf`);
  // fontkit corrupts the subset of a font with odd-length glyphs, so these files are padded (docs/release.md).
  return new ReportFont(await document.embedFont(bytes, {subset: true}));
}

function setMetadata(
  document: PDFDocument,
  {content, formatter, t}: ReportContext,
): void {
  document.setTitle(`${t('report.title')} · ${content.rangeTitle}`);
  document.setCreator(APP_NAME);
  document.setLanguage(formatter.locale);
  document.setCreationDate(new Date(content.creationTime));
}

/** Draws everything above the table of the first page, and returns the table's top. */
function drawSummary(context: ReportContext): number {
  const {canvas, content, formatter, t} = context;
  let y = drawPageHeader(context);
  y = drawTotalsCard(context, y + SECTION_GAP);
  y = drawMonthlyChart(context, y + SECTION_GAP);
  y += SECTION_GAP + TEXT_STYLES.section.size;
  canvas.drawText(t('report.entries'), TEXT_STYLES.section, {x: MARGIN, y});
  canvas.drawText(
    formatter.formatNumber(content.entries.length),
    TEXT_STYLES.secondary,
    {x: CONTENT_RIGHT, y, alignment: 'right'},
  );
  return y + 10;
}

/** Runs last, because a footer names the page count. */
async function drawFooters(
  document: PDFDocument,
  context: ReportContext,
): Promise<void> {
  const pages = document.getPages();
  for (const [index, page] of pages.entries()) {
    const pageNumber = index + 1;
    drawFooter(context, pageNumber, pages.length);
    context.canvas.flush(page);
    if (pageNumber % FOOTER_BATCH_SIZE === 0) {
      await yieldToInterface();
    }
  }
}

/** Resolves to the report's bytes. Rejects at the next page once `signal` is aborted. */
export async function createPdf(
  content: ReportContent,
  {formatter, readFont, onProgress, signal}: PdfOptions,
): Promise<Uint8Array> {
  const document = await PDFDocument.create({updateMetadata: false});
  document.registerFontkit(fontkit);
  const canvas = new Canvas({
    regular: await embedFont(document, 'regular', readFont),
    bold: await embedFont(document, 'bold', readFont),
  });
  const t = i18n.getFixedT(formatter.language, 'export');
  const context = {canvas, content, formatter, t};
  setMetadata(document, context);

  const table = new EntryTable(context);
  let tableTop = drawSummary(context);
  while (table.drawnCount < content.entries.length) {
    table.drawPage(tableTop);
    canvas.flush(document.addPage([PAGE_WIDTH, PAGE_HEIGHT]));
    tableTop = MARGIN;
    onProgress?.(table.drawnCount / content.entries.length);
    await yieldToInterface();
    if (signal?.aborted) {
      throw new Error('PDF creation was cancelled: signal is aborted');
    }
  }

  await drawFooters(document, context);
  return document.save({useObjectStreams: false});
}
