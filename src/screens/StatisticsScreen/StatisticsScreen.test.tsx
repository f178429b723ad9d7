import {buildDemoHousehold} from '@dev/demo/household';
import {
  buildAdjustment,
  buildConsumption,
  buildDailyConsumptions,
  buildProfile,
  buildPurchase,
  buildTransfer,
  CELLAR,
  GARAGE,
} from '@dev/testing/recordBuilders';
import {renderApp} from '@dev/testing/renderApp';
import {parseIsoDate} from '@domain/calendar';
import type {StoredRecord} from '@domain/records';
import {fireEvent, screen, within} from '@testing-library/react-native';

const BUDGET_PROFILE = buildProfile({annualBudget: 1000});
const PALLET = buildPurchase('2026-10-05', {bags: 66, totalPrice: 462});
const JULY_PURCHASE = buildPurchase('2026-07-10', {bags: 132, totalPrice: 792});

function openTab(name: string) {
  fireEvent.press(screen.getByRole('tab', {name}));
}

async function openStatistics(records: StoredRecord[], now?: string) {
  await renderApp({records, now});
  openTab('Statistics');
}

function getCard(name: string) {
  return within(screen.getByTestId(`${name}-card`));
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', {name}));
}

function selectPeriod(name: string | RegExp) {
  pressButton(/^Period:/);
  fireEvent.press(screen.getByRole('radio', {name}));
}

function listButtonLabels(cardName: string) {
  return getCard(cardName)
    .getAllByRole('button')
    .map(button => button.props.accessibilityLabel);
}

describe('empty states', () => {
  it('offers the first purchase when only opening stock exists', async () => {
    await openStatistics([buildAdjustment('2027-01-02', {bags: 10})]);

    expect(screen.getByText('No statistics yet')).toBeOnTheScreen();
  });

  it('shows purchase figures without consumption', async () => {
    await openStatistics([PALLET]);

    expect(screen.getByLabelText('Average bag, €7.00')).toBeOnTheScreen();
    expect(screen.getByText('No bags burned in this period')).toBeOnTheScreen();
    expect(screen.getByText('No seasons to compare yet')).toBeOnTheScreen();
    expect(screen.getByText('No peak months yet')).toBeOnTheScreen();
  });

  it('shows consumption, and a dash for each price, without purchases', async () => {
    await openStatistics([buildConsumption('2026-12-05')]);

    expect(listButtonLabels('totals')).toEqual([
      'Total cost, €0.00',
      'Average bag, —',
      'Per kg, —',
      'Cost of bags burned, —',
    ]);
    expect(listButtonLabels('consumption')).toContain(
      'December: 15 kg · 1 bag',
    );
    expect(screen.getByText('No prices yet')).toBeOnTheScreen();
  });
});

describe('totals', () => {
  it('prices moved bags at what they cost in their first location', async () => {
    await openStatistics([
      GARAGE,
      CELLAR,
      PALLET,
      buildTransfer('2026-10-06', {bags: 10}),
      buildConsumption('2026-10-07', {bags: 3, locationId: CELLAR.id}),
    ]);

    pressButton('Cost of bags burned, €21.00');

    expect(screen.getByText('45 kg · 3 bags')).toBeOnTheScreen();
    expect(screen.getByText('Average price paid for them')).toBeOnTheScreen();
  });

  it('shows weights and unit prices in pounds', async () => {
    await openStatistics([
      buildProfile({weightUnit: 'lb'}),
      PALLET,
      buildConsumption('2026-12-05'),
    ]);

    expect(screen.getByLabelText('Per lb, €0.212')).toBeOnTheScreen();
    expect(listButtonLabels('consumption')).toContain(
      'December: 33.1 lb · 1 bag',
    );
  });
});

describe('periods', () => {
  it('lists a July purchase under Off season', async () => {
    await openStatistics([JULY_PURCHASE]);

    selectPeriod(/^Off season 2026/);

    expect(listButtonLabels('purchases')).toContain('July: 132 bags · €792.00');
  });

  it('opens the off season from the note about earlier purchases', async () => {
    await openStatistics([JULY_PURCHASE]);

    pressButton('You spent €792 before the season');

    expect(screen.getByLabelText('Period: Off season 2026')).toBeOnTheScreen();
  });

  it('opens on the gap in summer, with the budget of the coming season', async () => {
    await openStatistics([JULY_PURCHASE], '2026-08-01T12:00');

    expect(screen.getByLabelText('Period: Off season 2026')).toBeOnTheScreen();
    expect(screen.getByText('Budget 2026–27')).toBeOnTheScreen();
  });

  it('offers the latest season while the period has no consumption', async () => {
    await openStatistics([buildConsumption('2026-01-05')], '2026-08-01T12:00');

    pressButton('See season 2025–26');

    expect(screen.getByText('Burned in 2025–26')).toBeOnTheScreen();
  });

  it('regroups the selected season when its months change', async () => {
    await openStatistics([
      buildConsumption('2025-09-20'),
      buildConsumption('2025-12-05'),
    ]);
    selectPeriod(/^Season 2025–26/);

    openTab('Settings');
    pressButton(/^Season,/);
    pressButton(/^Starts in/);
    fireEvent.press(screen.getByRole('radio', {name: 'September'}));
    pressButton('Save');
    fireEvent.press(await screen.findByRole('tab', {name: 'Statistics'}));

    expect(listButtonLabels('consumption')[0]).toBe('September: 15 kg · 1 bag');
  });

  it('has one bar a season for all time', async () => {
    await openStatistics([
      buildConsumption('2025-12-05', {bags: 2}),
      buildConsumption('2026-12-05'),
    ]);

    selectPeriod('All time');

    expect(listButtonLabels('consumption')).toEqual([
      '2025–26: 30 kg · 2 bags',
      '2026–27 so far: 15 kg · 1 bag',
    ]);
  });
});

describe('charts', () => {
  it('shows a bag that was logged on another tab', async () => {
    await openStatistics([PALLET, buildConsumption('2027-01-05')]);

    openTab('Stock');
    pressButton(/1 bag burned/);
    openTab('Statistics');

    expect(
      await screen.findByLabelText('January so far: 30 kg · 2 bags'),
    ).toBeOnTheScreen();
  });

  it('stops the year-over-year line at the running month', async () => {
    await openStatistics(
      [buildConsumption('2026-10-05'), buildConsumption('2026-11-05')],
      '2026-11-20T12:00',
    );

    expect(listButtonLabels('year-over-year')).toEqual([
      'October: 2026–27 · 15 kg',
      'November: 2026–27 so far · 15 kg',
    ]);
  });

  it('explains the comparison with both date ranges', async () => {
    await openStatistics([
      buildConsumption('2025-12-05', {bags: 4}),
      buildConsumption('2026-12-05', {bags: 3}),
    ]);

    pressButton('25% less than last season by this date');

    expect(screen.getByText(/2025 – .*11.* 2026$/)).toBeOnTheScreen();
    expect(screen.getByText('−15 kg')).toBeOnTheScreen();
  });

  it('names the cheapest month and the suppliers of three winters', async () => {
    await openStatistics(buildDemoHousehold(parseIsoDate('2027-01-11')));

    expect(screen.getByText(/^July is your cheapest month/)).toBeOnTheScreen();
    expect(getCard('supplier').getByText('Valley Timber')).toBeOnTheScreen();
  });

  it('lists suppliers beyond the five cheapest on request', async () => {
    await openStatistics(
      [1, 2, 3, 4, 5, 6].map(totalPrice =>
        buildPurchase('2026-12-05', {
          totalPrice,
          supplier: `Shop ${totalPrice}`,
        }),
      ),
    );
    expect(screen.queryByText('Shop 6')).toBeNull();

    pressButton('Show all 6 suppliers');

    expect(screen.getByText('Shop 6')).toBeOnTheScreen();
  });
});

describe('budget', () => {
  it('counts a July purchase towards the winter', async () => {
    await openStatistics([BUDGET_PROFILE, JULY_PURCHASE]);

    expect(screen.getByLabelText('79% of the budget spent')).toBeOnTheScreen();
    expect(
      screen.getByText('Includes €792 bought before the season'),
    ).toBeOnTheScreen();
  });

  it('explains the expected spending', async () => {
    // 600 kg are left, at 30 kg a day, with 20 days to go.
    const consumptions = buildDailyConsumptions('2027-04-10', 13, {bags: 2});
    await openStatistics(
      [BUDGET_PROFILE, PALLET, ...consumptions],
      '2027-04-10T12:00',
    );
    expect(screen.getByTestId('budget-card')).toHaveTextContent(
      /cost€742Already in storage−€280Expected spending€462/,
    );

    pressButton('€538 under budget at your current pace');

    expect(
      screen.getByText('30 kg a day × 20 days × €0.467 per kg'),
    ).toBeOnTheScreen();
  });

  it('judges the expected spending, not what is spent', async () => {
    // 30 kg a day for 109 days, less 600 kg in stock, cost 1,246.00.
    const consumptions = buildDailyConsumptions('2027-01-11', 13, {bags: 2});
    await openStatistics([BUDGET_PROFILE, PALLET, ...consumptions]);

    expect(
      screen.getByText('€708 over budget at your current pace'),
    ).toBeOnTheScreen();
  });

  it('shows the true percentage above 100%', async () => {
    await openStatistics([BUDGET_PROFILE, JULY_PURCHASE, PALLET]);

    expect(screen.getByLabelText('125% of the budget spent')).toBeOnTheScreen();
    expect(screen.getByText('€254 over budget')).toBeOnTheScreen();
  });

  it('opens the budget setting when there is no budget', async () => {
    await openStatistics([PALLET]);

    pressButton('Set an annual budget');

    expect(
      screen.getByRole('heading', {name: 'Annual budget'}),
    ).toBeOnTheScreen();
  });
});
