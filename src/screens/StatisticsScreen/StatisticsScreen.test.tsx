import {buildDemoHousehold} from '@dev/demo/household';
import {openTab, pressButton, selectRadio} from '@dev/testing/entryActions';
import {
  buildAdjustment,
  buildConsumption,
  buildProfile,
  buildPurchase,
  buildTransfer,
  CELLAR,
  GARAGE,
} from '@dev/testing/recordBuilders';
import {
  JULY_PURCHASE,
  listButtonLabels,
  openStatistics,
  PALLET,
} from '@dev/testing/statisticsSteps';
import {parseIsoDate} from '@domain/calendar';
import {screen} from '@testing-library/react-native';

async function selectPeriod(name: string | RegExp) {
  await pressButton(/^Period:/);
  await selectRadio(name);
}

describe('empty states', () => {
  it('offers the first purchase when only opening stock exists', async () => {
    await openStatistics([buildAdjustment('2027-01-02', {bags: 10})]);

    expect(screen.getByText('No statistics yet')).toBeOnTheScreen();
  });

  it('shows purchase figures without consumption', async () => {
    await openStatistics([PALLET]);

    expect(screen.getByLabelText('Average bag, €7.00')).toBeOnTheScreen();
  });

  it('shows the empty state of each consumption card without consumption', async () => {
    await openStatistics([PALLET]);

    expect(screen.getByText('No bags burned in this period')).toBeOnTheScreen();
    expect(screen.getByText('No seasons to compare yet')).toBeOnTheScreen();
    expect(screen.getByText('No peak months yet')).toBeOnTheScreen();
  });

  it('shows a dash for each price without purchases', async () => {
    await openStatistics([buildConsumption('2026-12-05')]);

    expect(listButtonLabels('totals')).toEqual([
      'Total cost, €0.00',
      'Average bag, —',
      'Per kg, —',
      'Cost of bags burned, —',
    ]);
  });

  it('draws consumption without purchases', async () => {
    await openStatistics([buildConsumption('2026-12-05')]);

    expect(listButtonLabels('consumption')).toContain(
      'December: 15 kg · 1 bag',
    );
  });

  it('shows the empty price trend without purchases', async () => {
    await openStatistics([buildConsumption('2026-12-05')]);

    expect(screen.getByText('No prices yet')).toBeOnTheScreen();
  });
});

describe('totals', () => {
  it('shows the summer prices for a season without purchases', async () => {
    await openStatistics([JULY_PURCHASE]);

    expect(screen.getByTestId('totals-card')).toHaveTextContent(
      /Bought before the season.*€792\.00.*€6\.00.*€0\.400Total cost during the season: €0\.00/,
    );
  });

  it('excludes summer purchases from a season that has its own', async () => {
    await openStatistics([JULY_PURCHASE, PALLET]);

    expect(screen.getByTestId('totals-card')).toHaveTextContent(
      /€462\.00.*€7\.00.*€0\.467Excludes €792 bought before the season/,
    );
  });

  it('leads a gap without consumption with its purchases', async () => {
    await openStatistics([JULY_PURCHASE], '2026-08-01T12:00');

    expect(screen.getByTestId('totals-card')).toHaveTextContent(
      /^Bought off season1,980 kg132 bags/,
    );
  });

  it('prices moved bags at what they cost in their first location', async () => {
    await openStatistics([
      GARAGE,
      CELLAR,
      PALLET,
      buildTransfer('2026-10-06', {bags: 10}),
      buildConsumption('2026-10-07', {bags: 3, locationId: CELLAR.id}),
    ]);

    await pressButton('Cost of bags burned, €21.00');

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

    await selectPeriod(/^Off season 2026/);

    expect(listButtonLabels('purchases')).toContain('July: 132 bags · €792.00');
  });

  it('opens the off season from the note about earlier purchases', async () => {
    await openStatistics([JULY_PURCHASE]);

    await pressButton('You spent €792 before the season');

    expect(screen.getByLabelText('Period: Off season 2026')).toBeOnTheScreen();
  });

  it('opens on the gap in summer', async () => {
    await openStatistics([JULY_PURCHASE], '2026-08-01T12:00');

    expect(screen.getByLabelText('Period: Off season 2026')).toBeOnTheScreen();
  });

  it('offers the latest season while the period has no consumption', async () => {
    await openStatistics([buildConsumption('2026-01-05')], '2026-08-01T12:00');

    await pressButton('See season 2025–26');

    expect(screen.getByText('Burned in 2025–26')).toBeOnTheScreen();
  });

  it('regroups the selected season when its months change', async () => {
    await openStatistics([
      buildConsumption('2025-09-20'),
      buildConsumption('2025-12-05'),
    ]);
    await selectPeriod(/^Season 2025–26/);

    await openTab('Settings');
    await pressButton(/^Season,/);
    await pressButton(/^Starts in/);
    await selectRadio('September');
    await pressButton('Save');
    await openTab('Statistics');

    expect(listButtonLabels('consumption')[0]).toBe('September: 15 kg · 1 bag');
  });

  it('has one bar a season for all time', async () => {
    await openStatistics([
      buildConsumption('2025-12-05', {bags: 2}),
      buildConsumption('2026-12-05'),
    ]);

    await selectPeriod('All time');

    expect(listButtonLabels('consumption')).toEqual([
      '2025–26: 30 kg · 2 bags',
      '2026–27 so far: 15 kg · 1 bag',
    ]);
  });
});

describe('charts', () => {
  it('shows a bag that was logged on another tab', async () => {
    await openStatistics([PALLET, buildConsumption('2027-01-05')]);

    await openTab('Stock');
    await pressButton(/1 bag burned/);
    await openTab('Statistics');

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

    await pressButton('25% less than last season by this date');

    expect(screen.getByText(/2025 – .*11.* 2026$/)).toBeOnTheScreen();
    expect(screen.getByText('−15 kg')).toBeOnTheScreen();
  });

  it('names the cheapest month of three winters', async () => {
    await openStatistics(buildDemoHousehold(parseIsoDate('2027-01-11')));

    expect(screen.getByText(/^July is your cheapest month/)).toBeOnTheScreen();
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

    await pressButton('Show all 6 suppliers');

    expect(screen.getByText('Shop 6')).toBeOnTheScreen();
  });
});
