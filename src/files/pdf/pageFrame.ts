import {getLocalDay} from '@domain/calendar';
import {LOGO_SHAPES, LOGO_SIZE} from '@theme/logo';
import {formatRange} from '../formatRange';
import {CONTENT_RIGHT, MARGIN, PAGE_HEIGHT, TEXT_STYLES} from './layout';
import type {ReportContext} from './report';

export const APP_NAME = 'Pelletry';

const LOGO_WIDTH = 42;
const TITLE_WIDTH = 230;
const ACCOUNT_WIDTH = 220;
const FOOTER_BASELINE = PAGE_HEIGHT - 32;

/** Draws the top of the first page, and returns its bottom. */
export function drawPageHeader(context: ReportContext): number {
  const {canvas, content, formatter, t} = context;
  for (const {path, color} of LOGO_SHAPES) {
    const scale = LOGO_WIDTH / LOGO_SIZE;
    canvas.drawPath(path, color, {x: MARGIN, y: MARGIN, scale});
  }
  const left = {x: MARGIN + LOGO_WIDTH + 12, maxWidth: TITLE_WIDTH};
  const right = {
    x: CONTENT_RIGHT,
    alignment: 'right',
    maxWidth: ACCOUNT_WIDTH,
  } as const;
  const firstBaseline = MARGIN + 20;
  const secondBaseline = MARGIN + 35;
  const {title, secondary, strong} = TEXT_STYLES;
  const date = formatter.formatDayWithYear(getLocalDay(content.creationTime));
  canvas.drawText(APP_NAME, title, {...left, y: firstBaseline});
  canvas.drawText(t('report.title'), secondary, {...left, y: secondBaseline});
  canvas.drawText(content.email, strong, {...right, y: firstBaseline});
  canvas.drawText(t('report.creationDate', {date}), secondary, {
    ...right,
    y: secondBaseline,
  });
  return MARGIN + LOGO_WIDTH;
}

export function drawFooter(
  {canvas, content, formatter, t}: ReportContext,
  pageNumber: number,
  pageCount: number,
): void {
  canvas.drawText(
    `${APP_NAME} · ${formatRange(content.range, formatter)}`,
    TEXT_STYLES.caption,
    {x: MARGIN, y: FOOTER_BASELINE},
  );
  canvas.drawText(
    t('report.pageNumber', {pageNumber, pageCount}),
    TEXT_STYLES.caption,
    {x: CONTENT_RIGHT, y: FOOTER_BASELINE, alignment: 'right'},
  );
}
