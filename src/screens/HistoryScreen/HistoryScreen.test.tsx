import {
  openEntry,
  openHistory,
  pressButton,
  selectRadio,
  typeText,
} from '@dev/testing/entryActions';
import {
  buildAdjustment,
  buildBagType,
  buildConsumption,
  buildDailyConsumptions,
  buildPurchase,
  buildTransfer,
  CELLAR,
  GARAGE,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';
import {launchApp, renderApp} from '@dev/testing/renderApp';
import {act, fireEvent, screen} from '@testing-library/react-native';

const RECORDS = [
  GARAGE,
  CELLAR,
  buildPurchase('2026-07-01', {bags: 66, supplier: 'Valley Timber'}),
  buildAdjustment('2027-01-10', {bags: -2, note: 'Damp'}),
  buildTransfer('2027-01-11', {bags: 10}),
  buildConsumption('2027-01-11', {bags: 1.5, locationId: CELLAR.id}),
];

async function renderHistory(records = RECORDS) {
  const services = await renderApp({records});
  await openHistory();
  return services;
}

function listSentences() {
  return screen
    .queryAllByTestId('history-entry')
    .map(row => row.props.accessibilityLabel.replace(/\s/g, ' '));
}

function listVerbs() {
  return listSentences()
    .map(sentence => sentence.split(' ')[0])
    .sort();
}

async function deleteEntry(name) {
  await act(async () =>
    fireEvent(screen.getByRole('button', {name}), 'accessibilityAction', {
      nativeEvent: {actionName: 'delete'},
    }),
  );
}

it('speaks each entry as one sentence, newest first', async () => {
  await renderHistory();

  expect(listSentences()).toEqual([
    'Burned 1.5 bags from Cellar, Today, 08:00',
    'Moved 10 bags from Garage to Cellar, Today, 08:00',
    'Corrected Garage by −2 bags, Yesterday, 08:00, note: Damp',
    'Bought 66 bags for €462.00, stored in Garage, from Valley Timber, Wed 1 Jul 2026',
  ]);
});

it('heads a day with the weight burned', async () => {
  await renderHistory();

  expect(screen.getByText('22.5 kg burned')).toBeOnTheScreen();
});

it('shows notes', async () => {
  await renderHistory();

  expect(screen.getByText('Damp')).toBeOnTheScreen();
});

it('names the bag type if there are several', async () => {
  await renderHistory([
    STANDARD_BAG,
    buildBagType({name: 'Oak'}),
    buildConsumption('2027-01-11'),
  ]);

  expect(screen.getByText('Standard')).toBeOnTheScreen();
});

it('renders only the first rows of a long history', async () => {
  await renderHistory(buildDailyConsumptions('2027-01-11', 2000));

  expect(listSentences().length).toBeGreaterThan(0);
  expect(listSentences().length).toBeLessThan(50);
});

it('lists an entry whose location has not synced yet', async () => {
  await renderHistory([
    GARAGE,
    buildConsumption('2027-01-11', {locationId: CELLAR.id}),
  ]);

  expect(screen.getByText('— · 08:00')).toBeOnTheScreen();
});

it('shows an edit, marked as pending, on returning', async () => {
  await renderApp({records: RECORDS});
  await openEntry(/^Burned/);
  await typeText('Bags burned', '2');
  await pressButton('Save changes');

  expect(listSentences()).toContain(
    'Burned 2 bags from Cellar, Today, 08:00, Waiting to sync',
  );
});

it('offers a retry for a failed entry', async () => {
  await renderHistory([
    buildConsumption('2027-01-11', {
      syncState: 'failed',
      syncFailure: {code: 'validation_failed', attemptCount: 1},
    }),
  ]);

  expect(screen.getByRole('button', {name: /Retry sync/})).toBeOnTheScreen();
});

it('leads from the empty state to the first purchase', async () => {
  await renderHistory([]);
  await pressButton('Add purchase');

  expect(screen.getByText('Save purchase')).toBeOnTheScreen();
});

it('undoes only the last of two deletes, also after a restart', async () => {
  const services = await renderHistory();
  await deleteEntry(/^Burned/);
  await deleteEntry(/^Moved/);
  await pressButton('Undo');
  screen.unmount();
  await launchApp(services);
  await openHistory();

  expect(listVerbs()).toEqual(['Bought', 'Corrected', 'Moved']);
});

describe('filters', () => {
  it.each([
    ['Purchases', 'Bought'],
    ['Consumption', 'Burned'],
  ])('%s leaves out moves and corrections', async (option, verb) => {
    await renderHistory();
    await selectRadio(option);

    expect(listVerbs()).toEqual([verb]);
  });

  it.each([
    ['All locations', 'Cellar', ['Burned', 'Moved']],
    ['All seasons', '2026–27', ['Burned', 'Corrected', 'Moved']],
    ['All seasons', 'Off season 2026', ['Bought']],
  ])('narrows %s to %s', async (filter, option, verbs) => {
    await renderHistory();
    await pressButton(filter);
    await selectRadio(option);

    expect(listVerbs()).toEqual(verbs);
  });

  it('are cleared from the no-match state', async () => {
    await renderHistory([buildConsumption('2027-01-11')]);
    await selectRadio('Purchases');
    await pressButton('Clear filters');

    expect(listVerbs()).toEqual(['Burned']);
  });

  it('drops a period whose last entry is deleted', async () => {
    await renderHistory();
    await pressButton('All seasons');
    await selectRadio('Off season 2026');
    await deleteEntry(/^Bought/);

    expect(screen.getByRole('button', {name: 'All seasons'})).toBeOnTheScreen();
  });
});
