import {z} from '@hono/zod-openapi';
import {
  createDecimalSchema,
  createNumberSchema,
  idSchema,
  textSchema,
  timestampSchema,
} from '../http/fieldSchemas.js';
import {
  EARLIEST_ENTRY_DATE,
  EARLIEST_ENTRY_INSTANT,
  FIELD_LIMITS,
  MAX_DATE_LEAD_HOURS,
  MAX_INSTANT_LEAD_HOURS,
  type NumberRange,
} from './fieldLimits.js';

export const ENTITY_NAMES = [
  'bagTypes',
  'locations',
  'purchases',
  'consumptions',
  'transfers',
  'adjustments',
] as const;

export type EntityName = (typeof ENTITY_NAMES)[number];

const DATE_RULE = `From ${EARLIEST_ENTRY_DATE} to one day ahead, in any time zone`;

function getFutureTimestamp(hourCount: number): string {
  return new Date(Date.now() + hourCount * 3_600_000).toISOString();
}

function createHalfBagsSchema(range: NumberRange): z.ZodNumber {
  return createNumberSchema(range)
    .refine(value => Number.isInteger(value * 2), 'Expected a multiple of 0.5')
    .openapi({multipleOf: 0.5});
}

const entryDate = z.iso
  .date({abort: true})
  .refine(
    value =>
      value >= EARLIEST_ENTRY_DATE &&
      value <= getFutureTimestamp(MAX_DATE_LEAD_HOURS).slice(0, 10),
    DATE_RULE,
  )
  .describe(DATE_RULE);

const entryInstant = timestampSchema
  .refine(
    value =>
      value >= EARLIEST_ENTRY_INSTANT &&
      value <= getFutureTimestamp(MAX_INSTANT_LEAD_HOURS),
    DATE_RULE,
  )
  .describe(DATE_RULE);

const name = textSchema
  .trim()
  .min(FIELD_LIMITS.nameLength.min)
  .max(FIELD_LIMITS.nameLength.max);
const note = textSchema.max(FIELD_LIMITS.noteLength.max).nullable();
const supplier = textSchema.max(FIELD_LIMITS.supplierLength.max).nullable();
const weightKg = createDecimalSchema(FIELD_LIMITS.weightKg, 3);
const timestamps = {createdAt: timestampSchema, updatedAt: timestampSchema};
const catalogFields = {name, archived: z.boolean(), ...timestamps};
const entryFields = {
  bagTypeId: idSchema,
  weightKgPerBag: weightKg,
  note: note.optional(),
  ...timestamps,
};

const bagTypeInputSchema = z
  .object({...catalogFields, weightKg})
  .openapi('BagTypeInput');

const locationInputSchema = z.object(catalogFields).openapi('LocationInput');

const purchaseInputSchema = z
  .object({
    date: entryDate,
    locationId: idSchema,
    bags: z
      .int()
      .min(FIELD_LIMITS.purchaseBags.min)
      .max(FIELD_LIMITS.purchaseBags.max),
    totalPrice: createDecimalSchema(FIELD_LIMITS.totalPrice, 2),
    supplier: supplier.optional(),
    ...entryFields,
  })
  .openapi('PurchaseInput');

const consumptionInputSchema = z
  .object({
    at: entryInstant,
    locationId: idSchema,
    bags: createHalfBagsSchema(FIELD_LIMITS.consumptionBags),
    ...entryFields,
  })
  .openapi('ConsumptionInput');

const transferInputSchema = z
  .object({
    at: entryInstant,
    fromLocationId: idSchema,
    toLocationId: idSchema.describe('Differs from fromLocationId'),
    bags: createHalfBagsSchema(FIELD_LIMITS.transferBags),
    ...entryFields,
  })
  .refine(transfer => transfer.fromLocationId !== transfer.toLocationId, {
    path: ['toLocationId'],
    message: 'Expected a location other than fromLocationId',
  })
  .openapi('TransferInput');

const adjustmentInputSchema = z
  .object({
    at: entryInstant,
    locationId: idSchema,
    bags: createHalfBagsSchema(FIELD_LIMITS.adjustmentBags)
      .refine(value => value !== 0, 'Expected a non-zero number')
      .describe('Signed and non-zero'),
    ...entryFields,
  })
  .openapi('AdjustmentInput');

/** Responses add the id, and hold null for optional text that was omitted. */
export const recordSchemas = {
  bagTypes: z
    .object({id: idSchema, ...bagTypeInputSchema.shape})
    .openapi('BagType'),
  locations: z
    .object({id: idSchema, ...locationInputSchema.shape})
    .openapi('Location'),
  purchases: z
    .object({id: idSchema, ...purchaseInputSchema.shape, supplier, note})
    .openapi('Purchase'),
  consumptions: z
    .object({id: idSchema, ...consumptionInputSchema.shape, note})
    .openapi('Consumption'),
  transfers: z
    .object({id: idSchema, ...transferInputSchema.shape, note})
    .openapi('Transfer'),
  adjustments: z
    .object({id: idSchema, ...adjustmentInputSchema.shape, note})
    .openapi('Adjustment'),
};

export const recordListsSchema = z.object({
  bagTypes: z.array(recordSchemas.bagTypes),
  locations: z.array(recordSchemas.locations),
  purchases: z.array(recordSchemas.purchases),
  consumptions: z.array(recordSchemas.consumptions),
  transfers: z.array(recordSchemas.transfers),
  adjustments: z.array(recordSchemas.adjustments),
});

export const deletionSchema = z
  .object({
    entity: z.enum(ENTITY_NAMES),
    id: idSchema,
    updatedAt: timestampSchema,
    deleted: z.literal(true),
  })
  .openapi('Deletion');

export type RecordLists = z.infer<typeof recordListsSchema>;
export type ApiRecord = RecordLists[EntityName][number];
export type Deletion = z.infer<typeof deletionSchema>;

/** The fields that entity-independent code reads from a request body. */
export type RecordInput = {updatedAt: string} & Record<string, unknown>;

export const inputSchemas: Record<EntityName, z.ZodType<RecordInput>> = {
  bagTypes: bagTypeInputSchema,
  locations: locationInputSchema,
  purchases: purchaseInputSchema,
  consumptions: consumptionInputSchema,
  transfers: transferInputSchema,
  adjustments: adjustmentInputSchema,
};
