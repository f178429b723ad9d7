import {buildPurchase} from '@dev/testing/recordBuilders';
import {pickCsvFile} from '../support/importFile';
import type {Scene, SceneContext} from '../support/scene';

const SHEET = `Date,Type,Location,Brand,Bags,Left,Total price
2024-09-14,Bought,Garage,Standard,132,132,950.40
2024-10-31,Burned,Garage,Standard,14,118,
2024-11-30,Burned,Garage,Standard,29.5,88.5,
2024-12-05,Bought,Wood shed,Alpine spruce,20,108.5,151.00
2024-12-31,Burned,Garage,Standard,37,71.5,`;

const SHEET_WITH_ERRORS = `Date,Bought,Burned,Price
14/09/2024,66,,
31/10/2024,,12,
31/11/2024,,20,
15/12/2024,,a few,
03/01/1925,,2,
Total,66,34,`;

async function openImport({page, t}: SceneContext): Promise<void> {
  await page.getByRole('tab', {name: t('tabs.settings')}).click();
  await page.getByRole('button', {name: t('settings:rows.import')}).click();
  await page.getByText(t('import:intro.title')).waitFor();
}

/** Returns steps that pick `content` and wait for the text that `getText` names. */
function createPickSteps(
  content: string,
  getText: (t: SceneContext['t']) => string,
): (context: SceneContext) => Promise<void> {
  return async context => {
    const {page, t} = context;
    await openImport(context);
    await pickCsvFile(page, t('import:chooseFile'), content);
    await page.getByText(getText(t)).waitFor();
  };
}

const openPreview = createPickSteps(SHEET, t => t('import:preview.added'));

export const scenes: Scene[] = [
  {name: 'intro', runSteps: openImport},
  {
    name: 'progress',
    async runSteps(context) {
      const {page, t} = context;
      await openImport(context);
      await page.evaluate(`window.previewServices.documentPicker.pickCsvFile = async () =>
        ({name: 'pellets.csv', byteCount: 1, readBytes: () => new Promise(() => {})})`);
      await page.getByRole('button', {name: t('import:chooseFile')}).click();
      await page.getByText(t('import:progress.reading')).waitFor();
    },
  },
  {
    name: 'workbook',
    runSteps: createPickSteps('PK\x03\x04', t =>
      t('import:fileErrors.workbook.title'),
    ),
  },
  {
    name: 'date-order',
    runSteps: createPickSteps('Date,Burned\n03/11/2024,2', t =>
      t('import:questions.dateOrder.message'),
    ),
  },
  {
    name: 'kind',
    runSteps: createPickSteps('Date,Bags,Cost\n2024-11-03,2,14', t =>
      t('import:questions.kindRule.message'),
    ),
  },
  {
    name: 'missing-column',
    runSteps: createPickSteps(
      'Date,Stove,Weather\n2024-11-03,2,Frost\n2024-11-04,1.5,Fog',
      t => t('import:mapping.missing.bags'),
    ),
  },
  {name: 'preview', runSteps: openPreview},
  {
    name: 'columns',
    async runSteps(context) {
      const {page, t} = context;
      await openPreview(context);
      await page
        .getByRole('button', {name: t('import:preview.columns')})
        .click();
      await page.getByText(t('import:mapping.title')).waitFor();
    },
  },
  {
    name: 'bad-lines',
    runSteps: createPickSteps(SHEET_WITH_ERRORS, t =>
      t('import:preview.added'),
    ),
  },
  {
    name: 'nothing-new',
    records: [buildPurchase('2024-09-14', {bags: 66})],
    runSteps: createPickSteps('Date,Bought\n2024-09-14,66', t =>
      t('import:preview.nothingNew.title'),
    ),
  },
  {
    name: 'result',
    async runSteps(context) {
      const {page, t} = context;
      await openPreview(context);
      await page
        .getByRole('button', {
          name: t('import:preview.confirm', {count: 5, number: 5}),
        })
        .click();
      await page.getByText(t('import:result.added')).waitFor();
    },
  },
];
