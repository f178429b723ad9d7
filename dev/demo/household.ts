import {
  buildBagType,
  buildConsumption,
  buildProfile,
  buildPurchase,
  buildTransfer,
  CELLAR,
  GARAGE,
} from '@dev/testing/recordBuilders';
import {getLocalDate, parseIsoDate, type Day} from '@domain/calendar';
import {omitPosition} from '@domain/entries';
import type {Entry, StoredRecord} from '@domain/records';
import {DEFAULT_SEASON_MONTHS, getPeriod, getSeason} from '@domain/season';

const PREMIUM_BAG = buildBagType({name: 'Premium'});
const SMALL_BAG = buildBagType({name: 'Small', weightKg: 10});
const IN_GARAGE = {bagTypeId: PREMIUM_BAG.id, locationId: GARAGE.id};
const IN_CELLAR = {bagTypeId: PREMIUM_BAG.id, locationId: CELLAR.id};

/** Oldest first. `severity` scales consumption. */
const WINTERS = [
  {severity: 0.95, summerBagPrice: 5.6, winterBagPrice: 6.5},
  {severity: 1.08, summerBagPrice: 5.9, winterBagPrice: 6.9},
  {severity: 1, summerBagPrice: 6.2, winterBagPrice: 7},
];
type Winter = (typeof WINTERS)[number];

const SUMMER_ORDER_BAGS = 66;
const WINTER_ORDER_BAGS = 36;
const SPRING_ORDER_BAGS = 12;
const REORDER_LEVEL_BAGS = 10;
const TRANSFER_BAGS = 8;

/** Peaks in mid-January, with cold and mild spells of one to three weeks. */
function getDemandBags(day: Day, peakDay: Day, severity: number): number {
  const seasonalBags =
    0.3 + 0.85 * Math.cos(((day - peakDay) / 250) * Math.PI) ** 3;
  const weatherFactor =
    1 + 0.2 * Math.sin(day / 3.1) + 0.1 * Math.sin(day / 1.3);
  return severity * seasonalBags * weatherFactor;
}

/** Bags are delivered to the garage, carried to the cellar and burned from there. */
class DemoLog {
  readonly entries: Entry[] = [];
  garageBags = 0;
  private cellarBags = 0;

  buyBags(day: Day, bags: number, bagPrice: number, supplier: string): void {
    const totalPrice = Math.round(bags * bagPrice * 100) / 100;
    this.entries.push(
      buildPurchase(day, {...IN_GARAGE, bags, totalPrice, supplier}),
    );
    this.garageBags += bags;
  }

  burnBags(day: Day, bags: number): void {
    if (this.cellarBags < bags + 2) {
      const at = getLocalDate(day, 6).toISOString();
      this.entries.push(
        buildTransfer(day, {
          bagTypeId: PREMIUM_BAG.id,
          bags: TRANSFER_BAGS,
          at,
        }),
      );
      this.garageBags -= TRANSFER_BAGS;
      this.cellarBags += TRANSFER_BAGS;
    }
    const time = getLocalDate(day, 7).getTime() + ((day * 17) % 55) * 60_000;
    const at = new Date(time).toISOString();
    this.entries.push(buildConsumption(day, {...IN_CELLAR, bags, at}));
    this.cellarBags -= bags;
  }
}

function logWinter(log: DemoLog, seasonYear: number, winter: Winter): void {
  const {firstDay, lastDay} = getSeason(seasonYear, DEFAULT_SEASON_MONTHS);
  const peakDay = parseIsoDate(`${seasonYear + 1}-01-15`);
  log.buyBags(
    parseIsoDate(`${seasonYear}-07-08`),
    SUMMER_ORDER_BAGS,
    winter.summerBagPrice,
    'Valley Timber',
  );
  let unloggedBags = 0;
  for (let day = firstDay; day <= lastDay; day++) {
    if (log.garageBags < REORDER_LEVEL_BAGS) {
      const bagPrice = winter.winterBagPrice - Math.abs(day - peakDay) / 200;
      const roundedPrice = Math.round(bagPrice * 20) / 20;
      const orderBags =
        day > peakDay + 40 ? SPRING_ORDER_BAGS : WINTER_ORDER_BAGS;
      log.buyBags(day, orderBags, roundedPrice, 'Garden centre');
    }
    unloggedBags += getDemandBags(day, peakDay, winter.severity);
    const bags = Math.floor(unloggedBags);
    if (bags > 0) {
      log.burnBags(day, bags);
      unloggedBags -= bags;
    }
  }
}

/** Builds three winters of synced records that end on `today`. The first record is the profile. */
export function buildDemoHousehold(today: Day): StoredRecord[] {
  const period = getPeriod(today, DEFAULT_SEASON_MONTHS);
  const lastSeasonYear = period.seasonYear - (period.kind === 'gap' ? 1 : 0);
  const log = new DemoLog();
  WINTERS.forEach((winter, index) =>
    logWinter(log, lastSeasonYear - WINTERS.length + 1 + index, winter),
  );
  return [
    buildProfile({annualBudget: 1100}),
    PREMIUM_BAG,
    SMALL_BAG,
    GARAGE,
    CELLAR,
    ...log.entries.filter(entry => entry.day <= today).map(omitPosition),
  ];
}
