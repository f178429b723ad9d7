import {filterActive} from './catalog';
import type {BagType, Consumption, Location} from './records';
import {getStockQuantity, type Stock} from './stock';

/** Where "−1 bag burned" takes its bag from. */
export interface BurnSource {
  location: Location;
  bagType: BagType;
  bagsInStock: number;
}

interface BurnContext {
  locations: readonly Location[];
  bagTypes: readonly BagType[];
  defaultBagType: BagType | null;
  stock: Stock;
}

function listSourcesAt(location: Location, context: BurnContext): BurnSource[] {
  const sources = context.bagTypes.map(bagType => ({
    location,
    bagType,
    bagsInStock: getStockQuantity(context.stock, {
      locationId: location.id,
      bagTypeId: bagType.id,
    }).bags,
  }));
  const stockedSources = sources.filter(source => source.bagsInStock > 0);
  return stockedSources.length > 0
    ? stockedSources
    : sources.filter(source => source.bagType === context.defaultBagType);
}

/** Lists each bag type in stock at each active location, and the default type where there is none. */
export function listBurnSources(context: BurnContext): BurnSource[] {
  return filterActive(context.locations).flatMap(location =>
    listSourcesAt(location, context),
  );
}

function findLastBurnedBagTypeId(
  consumptions: readonly Consumption[],
  locationId: string,
): string | undefined {
  for (let index = consumptions.length - 1; index >= 0; index--) {
    const consumption = consumptions[index];
    if (consumption?.locationId === locationId) {
      return consumption.bagTypeId;
    }
  }
  return undefined;
}

/**
 * The location is the remembered one, else that of the latest consumption, else
 * the first with stock. The bag type is the one last burned there if it is in stock.
 */
export function chooseBurnSource(
  sources: readonly BurnSource[],
  consumptions: readonly Consumption[],
  rememberedLocationId: string | null,
): BurnSource | null {
  const lastLocationId = consumptions.at(-1)?.locationId;
  const source =
    sources.find(({location}) => location.id === rememberedLocationId) ??
    sources.find(({location}) => location.id === lastLocationId) ??
    sources.find(({bagsInStock}) => bagsInStock > 0) ??
    sources[0];
  if (!source) {
    return null;
  }
  const bagTypeId = findLastBurnedBagTypeId(consumptions, source.location.id);
  return (
    sources.find(
      ({location, bagType}) =>
        location === source.location && bagType.id === bagTypeId,
    ) ?? source
  );
}
