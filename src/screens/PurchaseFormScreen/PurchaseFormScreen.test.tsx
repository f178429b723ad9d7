import {
  openEntry,
  openNewEntry,
  pickDate,
  pressButton,
  readStoredEntries,
  selectRadio,
  typeText,
} from '@dev/testing/entryActions';
import {
  buildBagType,
  buildProfile,
  buildPurchase,
  CELLAR,
  GARAGE,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';
import {renderApp} from '@dev/testing/renderApp';
import {act, fireEvent, screen} from '@testing-library/react-native';

async function openForm(records = []) {
  const services = await renderApp({records});
  await openNewEntry('Add purchase');
  await typeText('Number of bags', '66');
  return services;
}

async function savePurchase(services, label = 'Save purchase') {
  await pressButton(label);
  return (await readStoredEntries(services)).at(-1);
}

describe('a new purchase', () => {
  it('is saved with every field', async () => {
    const services = await openForm([GARAGE, CELLAR]);
    await typeText('Total price', '462');
    await pickDate(/^Date/, new Date(2026, 9, 1));
    await pressButton(/^Location/);
    await selectRadio('Cellar');
    await typeText('Supplier', ' Valley Timber ');
    await typeText('Note', 'One pallet');

    expect(await savePurchase(services)).toMatchObject({
      kind: 'purchase',
      date: '2026-10-01',
      locationId: CELLAR.id,
      bagTypeId: STANDARD_BAG.id,
      bags: 66,
      weightKgPerBag: 15,
      totalPrice: 462,
      supplier: 'Valley Timber',
      note: 'One pallet',
    });
  });

  it('is confirmed with a toast', async () => {
    await openForm();
    await typeText('Total price', '462');
    await pressButton('Save purchase');

    expect(screen.getByText('Purchase saved')).toBeOnTheScreen();
  });

  it('shows the weight and the price per bag', async () => {
    await openForm();
    await typeText('Total price', '462');

    expect(screen.getByText('990 kg in total')).toBeOnTheScreen();
    expect(screen.getByText('€7.00 per bag')).toBeOnTheScreen();
  });

  it('shows the weight in pounds', async () => {
    await openForm([
      buildProfile({weightUnit: 'lb'}),
      buildBagType({weightKg: 18.144}),
    ]);

    expect(screen.getByText('2,640 lb in total')).toBeOnTheScreen();
  });

  it('multiplies a price per bag with a decimal comma', async () => {
    const services = await openForm();
    await selectRadio('Price per bag');
    await typeText('Price per bag', '6,50');

    expect(await savePurchase(services)).toMatchObject({totalPrice: 429});
  });

  it.each([
    ['1 016,93', 1016.93],
    ['349,05', 349.05],
    ['1,500', 1500],
    ['0', 0],
  ])('reads the total %s', async (text, totalPrice) => {
    const services = await openForm();
    await typeText('Total price', text);

    expect(await savePurchase(services)).toMatchObject({totalPrice});
  });

  it('asks for two decimals for the total 1,500 in French', async () => {
    await renderApp({records: [buildProfile({locale: 'fr'})]});
    await pressButton('Ajouter un achat');
    await typeText('Prix total', '1,500');
    await pressButton('Enregistrer l’achat');

    expect(screen.getByText(/deux décimales/)).toBeOnTheScreen();
  });

  it.each([
    ['Number of bags', '2001', 'Enter 2,000 or less'],
    ['Number of bags', '1.5', 'Enter a whole number of bags'],
    ['Total price', '', 'Enter a number'],
    ['Note', 'x'.repeat(201), 'Use at most 200 characters'],
  ])('refuses an invalid %s and keeps the text', async (label, text, error) => {
    const services = await openForm();
    await typeText('Total price', '462');
    await typeText(label, text);

    expect(await savePurchase(services)).toBeUndefined();
    expect(screen.getByText(error)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(label).at(-1)).toHaveDisplayValue(text);
  });

  it('refuses a price per bag whose total exceeds the limit', async () => {
    const services = await openForm();
    await selectRadio('Price per bag');
    await typeText('Price per bag', '2000');

    expect(await savePurchase(services)).toBeUndefined();
    expect(screen.getByText(/at most €100,000/)).toBeOnTheScreen();
  });

  it.each([
    [new Date(2027, 0, 13), 'Choose a date no later than tomorrow'],
    [new Date(1999, 11, 31), 'Choose a date in 2000 or later'],
  ])('refuses the date %s', async (date, error) => {
    await openForm();
    await pickDate(/^Date/, date);
    await pressButton('Save purchase');

    expect(screen.getByText(error)).toBeOnTheScreen();
  });

  it('is saved once on a double tap', async () => {
    const services = await openForm();
    await typeText('Total price', '462');
    const button = screen.getByRole('button', {name: 'Save purchase'});
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await readStoredEntries(services)).toHaveLength(1);
  });

  it('offers the last location, price and supplier', async () => {
    const lastPurchase = buildPurchase('2026-10-01', {
      locationId: CELLAR.id,
      totalPrice: 6.6,
      supplier: 'Valley Timber',
    });
    await openForm([GARAGE, CELLAR, lastPurchase]);
    await pressButton('Valley Timber');

    expect(screen.getByLabelText('Location, Cellar')).toBeOnTheScreen();
    expect(screen.getByText('Last time €6.60 per bag')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Valley Timber')).toBeOnTheScreen();
  });

  it('selects a bag type that is added from its picker', async () => {
    await openForm();
    await pressButton(/^Bag type/);
    await pressButton('Add bag type');
    await typeText('Name', 'Oak');
    await selectRadio('10 kg');
    await pressButton('Save');

    expect(
      screen.getByRole('button', {name: 'Bag type, Oak · 10 kg'}),
    ).toBeOnTheScreen();
  });

  it('keeps its location if adding one is cancelled', async () => {
    await openForm([GARAGE, CELLAR]);
    await pressButton(/^Location/);
    await pressButton('Add location');
    await pressButton('Back');

    expect(
      screen.getByRole('button', {name: 'Location, Garage'}),
    ).toBeOnTheScreen();
  });

  it('does not offer an archived location', async () => {
    await openForm([
      GARAGE,
      {...CELLAR, archived: true},
      buildPurchase('2026-10-01', {locationId: CELLAR.id}),
    ]);
    await pressButton(/^Location/);

    expect(screen.getByRole('radio', {name: 'Garage'})).toBeOnTheScreen();
    expect(screen.queryByRole('radio', {name: /Cellar/})).toBeNull();
  });
});

describe('an edited purchase', () => {
  const purchase = buildPurchase('2026-10-01', {bags: 66, totalPrice: 360});

  async function editPurchase(records = []) {
    const services = await renderApp({records: [...records, purchase]});
    await openEntry(/^Bought/);
    return services;
  }

  it.each([[['Price per bag']], [['Price per bag', 'Total price']]])(
    'keeps its total after switching to %s',
    async options => {
      const services = await editPurchase();
      for (const option of options) {
        await selectRadio(option);
      }

      expect(await savePurchase(services, 'Save changes')).toMatchObject({
        id: purchase.id,
        totalPrice: 360,
        syncState: 'pending',
      });
    },
  );

  it('keeps its weight when its bag type has become lighter', async () => {
    const services = await editPurchase([{...STANDARD_BAG, weightKg: 10}]);
    await typeText('Note', 'Paid cash');

    expect(await savePurchase(services, 'Save changes')).toMatchObject({
      note: 'Paid cash',
      weightKgPerBag: 15,
    });
  });

  it('takes the weight of another bag type', async () => {
    const smallBag = buildBagType({name: 'Small', weightKg: 10});
    const services = await editPurchase([STANDARD_BAG, smallBag]);
    await pressButton(/^Bag type/);
    await selectRadio('Small · 10 kg');

    expect(await savePurchase(services, 'Save changes')).toMatchObject({
      weightKgPerBag: 10,
    });
  });

  it('can return to its archived location', async () => {
    await editPurchase([{...GARAGE, archived: true}, CELLAR]);
    await pressButton(/^Location/);
    await selectRadio('Cellar');
    await pressButton(/^Location/);

    expect(
      screen.getByRole('radio', {name: 'Garage (archived)'}),
    ).toBeOnTheScreen();
  });

  it('is deleted without a question about its changes', async () => {
    const services = await editPurchase();
    await typeText('Note', 'Paid cash');
    await pressButton('Delete entry');

    expect(await readStoredEntries(services)).toEqual([]);
    expect(screen.queryByText('Edit purchase')).toBeNull();
  });

  it('is restored by Undo after Delete', async () => {
    const services = await editPurchase();
    await pressButton('Delete entry');
    await pressButton('Undo');

    expect(await readStoredEntries(services)).toMatchObject([
      {id: purchase.id, totalPrice: 360},
    ]);
  });
});

describe('going back', () => {
  it('asks nothing without changes', async () => {
    await renderApp();
    await openNewEntry('Add purchase');
    await pressButton('Back');

    expect(screen.queryByText('Save purchase')).toBeNull();
  });

  it('keeps the changes on "Keep editing"', async () => {
    await openForm();
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('66')).toBeOnTheScreen();
  });

  it('leaves on "Discard"', async () => {
    await openForm();
    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.queryByText('Save purchase')).toBeNull();
  });
});
