import {pressButton} from '@dev/testing/entryActions';
import {
  buildDailyConsumptions,
  buildProfile,
} from '@dev/testing/recordBuilders';
import {
  JULY_PURCHASE,
  openStatistics,
  PALLET,
} from '@dev/testing/statisticsSteps';
import {screen} from '@testing-library/react-native';

const BUDGET_PROFILE = buildProfile({annualBudget: 1000});

describe('budget', () => {
  it('is that of the coming season in summer', async () => {
    await openStatistics([JULY_PURCHASE], '2026-08-01T12:00');

    expect(screen.getByText('Budget 2026–27')).toBeOnTheScreen();
  });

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

    await pressButton('€538 under budget at this pace');

    expect(
      screen.getByText('30 kg a day × 20 days × €0.467 per kg'),
    ).toBeOnTheScreen();
  });

  it('judges the expected spending, not what is spent', async () => {
    // 30 kg a day for 109 days, less 600 kg in stock, cost 1,246.00.
    const consumptions = buildDailyConsumptions('2027-01-11', 13, {bags: 2});
    await openStatistics([BUDGET_PROFILE, PALLET, ...consumptions]);

    expect(screen.getByText('€708 over budget at this pace')).toBeOnTheScreen();
  });

  it('shows the true percentage above 100%', async () => {
    await openStatistics([BUDGET_PROFILE, JULY_PURCHASE, PALLET]);

    expect(screen.getByLabelText('125% of the budget spent')).toBeOnTheScreen();
    expect(screen.getByText('€254 over budget')).toBeOnTheScreen();
  });

  it('opens the budget setting when there is no budget', async () => {
    await openStatistics([PALLET]);

    await pressButton('Set an annual budget');

    expect(
      screen.getByRole('heading', {name: 'Annual budget'}),
    ).toBeOnTheScreen();
  });
});
