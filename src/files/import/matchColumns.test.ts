import {readCsv} from '@dev/testing/importCsv';
import {setColumnRole} from './columns';
import {listHeaderRoles} from './headerRoles';
import {listIgnoredBagColumns, matchColumns} from './matchColumns';

async function matchCsv(text: string) {
  return matchColumns(await readCsv(text));
}

const NAMES_BY_ROLE = {
  date: ['DATE', 'Date d’achat', 'Kaufdatum', 'Giorno', 'Fecha de compra'],
  bags: [
    'Number of bags',
    'Nb sacs',
    'Anzahl Säcke',
    'Quantità',
    'Nº de sacos',
    'Sacs (15 kg)',
    'Qty',
    'Q.tà',
  ],
  purchasedBags: [
    'Bags in',
    'Bags added',
    'Sacs achetés',
    'Zugang',
    'Acquistati',
    'Comprados',
    'Lieferung',
  ],
  burnedBags: [
    'Used',
    'Bags per day',
    'Sacs brûlés',
    'Verbrauch (kg)',
    'Consumati',
    'Quemados',
    'Sacs/jour',
    'Gasto (sacos)',
  ],
  totalPrice: [
    'Total cost',
    'Amount paid',
    'Montant TTC',
    'Gesamtpreis',
    'Importo',
    'Total T.T.C.',
    'Importe (€)',
  ],
  bagPrice: [
    'Unit price',
    '€/sac',
    'Stückpreis',
    'Prezzo al sacco',
    'Precio/saco',
    'Prix du sac de 15 kg',
  ],
  location: ['Storage', 'Lieu de stockage', 'Lagerort', 'Luogo', 'Ubicación'],
  bagType: ['Brand', 'Type de granulés', 'Sorte', 'Marca'],
  bagWeight: ['kg per bag', 'Poids/sac', 'Sackgewicht'],
  supplier: [
    'Shop',
    'Delivered by',
    'Vendeur',
    'Händler',
    'Fornitore',
    'Proveedor',
  ],
  note: ['Comments', 'Remarque', 'Bemerkung', 'Observaciones'],
};

describe.each(Object.entries(NAMES_BY_ROLE))('%s', (role, names) => {
  it.each(names)('is the role of %s', name => {
    expect(listHeaderRoles(name)).toEqual([role]);
  });
});

it.each([
  'Bags left',
  'Stock',
  'Conso cumulée',
  'Restbestand',
  'Sacchi rimanenti',
  'Price per kg',
  'Preis/Tonne',
  'Average price',
  'Delivery cost',
  'Prix HT',
  'Invoice number',
  'N° de facture',
  'Number of days',
  'Week number',
  'Nb palettes',
  'Sacos por palet',
  'Menge (t)',
  'Prezzo al quintale',
])('ignores %s', name => {
  expect(listHeaderRoles(name)).toEqual([]);
});

it.each([
  ['totalPrice', '462'],
  ['bagPrice', '7'],
])('takes "Price" for %s when 66 bags have %s', async (role, price) => {
  expect(
    await matchCsv(`Date,Bags,Price\n2026-09-20,66,${price}`),
  ).toHaveProperty(role, 2);
});

it.each([
  ['totalWeight', 30, 45],
  ['bagWeight', 15, 15],
])(
  'takes "Weight" for %s when 2 and 3 bags have %d and %d',
  async (role, first, second) => {
    const text = `Date,Bags,Weight\n2026-11-20,2,${first}\n2026-11-21,3,${second}`;

    expect(await matchCsv(text)).toHaveProperty(role, 2);
  },
);

it.each([
  ['kind', 'Bought'],
  ['bagType', 'Premium'],
])('takes "Type" for %s when it holds %s', async (role, value) => {
  expect(
    await matchCsv(`Date,Bags,Type\n2026-09-20,66,${value}`),
  ).toHaveProperty(role, 2);
});

it('ignores a "Total" that is the running stock', async () => {
  const text =
    'Date,In,Out,Total\n2026-09-20,66,,66\n2026-11-20,,2,64\n2026-11-21,,3,61';

  expect(await matchCsv(text)).toEqual({
    date: 0,
    purchasedBags: 1,
    burnedBags: 2,
  });
});

it('keeps a "Total" that rises by one euro a bag', async () => {
  expect(
    await matchCsv('Date,Bags,Total\n2025-09-20,66,396\n2026-09-20,66,462'),
  ).toHaveProperty('totalPrice');
});

it('takes a high "Price" for one bag despite a small purchase', async () => {
  expect(
    await matchCsv('Date,Bags,Price\n2022-09-20,66,13.5\n2022-12-20,2,14'),
  ).toHaveProperty('bagPrice');
});

it('ignores a "kg" that is the running stock', async () => {
  const text = 'Date,In,Out,kg\n2026-09-20,66,,990\n2026-11-20,,2,960';

  expect(await matchCsv(text)).toEqual({
    date: 0,
    purchasedBags: 1,
    burnedBags: 2,
  });
});

it.each([
  ['purchases', '', {purchasedBags: 1}],
  ['stock', '64', {}],
])(
  'reads "Bags" beside "Used" as %s',
  async (_name, bagsOnDayOfUse, expected) => {
    const text = `Date,Bags,Used\n2026-09-20,66,\n2026-11-20,${bagsOnDayOfUse},2`;

    expect(await matchCsv(text)).toEqual({date: 0, burnedBags: 2, ...expected});
  },
);

it('finds kinds under "Description"', async () => {
  const text =
    'Date,Description,Bags\n2026-09-20,Delivery,66\n2026-11-20,Burned,2';

  expect(await matchCsv(text)).toEqual({date: 0, kind: 1, bags: 2});
});

it('prefers the column with dates to the one with weekdays', async () => {
  expect(await matchCsv('Jour;Date;Sacs\nlundi;23/11/2026;1')).toEqual({
    date: 1,
    bags: 2,
  });
});

it('finds dates and kinds under unknown names', async () => {
  expect(await matchCsv('A,B,C\nbought,2026-09-20,66')).toEqual({
    kind: 0,
    date: 1,
  });
});

it('names a second column of burned bags as ignored, but not their weight', async () => {
  const sheet = await readCsv(
    'Date,Used upstairs,Used downstairs,Used (kg)\n2026-11-20,1,2,45',
  );

  expect(listIgnoredBagColumns(sheet, matchColumns(sheet))).toEqual([
    'Used downstairs',
  ]);
});

it('prefers a column that names bags to an earlier "Number"', async () => {
  expect(await matchCsv('Numero;Data;Sacchi\n1;20/09/2026;66')).toEqual({
    date: 1,
    bags: 2,
  });
});

it('moves a role from one column to another', () => {
  expect(setColumnRole({date: 0, bags: 1, note: 2}, 2, 'bags')).toEqual({
    date: 0,
    bags: 2,
  });
});
