import {Hono} from 'hono';
import {authenticateRequest} from './accounts';
import {createApiError} from './errors';
import {readBody} from './readBody';
import {deleteRecord, putRecord, serializeRow} from './records';
import {ENTITIES} from './state';
import type {ApiRecord, Row, ServerState} from './state';

const INPUT_SCHEMAS = {
  bagTypes: 'BagTypeInput',
  locations: 'LocationInput',
  purchases: 'PurchaseInput',
  consumptions: 'ConsumptionInput',
  transfers: 'TransferInput',
  adjustments: 'AdjustmentInput',
} as const;

const OPTIONAL_FIELDS = {
  bagTypes: {},
  locations: {},
  purchases: {note: null, supplier: null},
  consumptions: {note: null},
  transfers: {note: null},
  adjustments: {note: null},
};

function groupLiveRecords(rows: Row[]): Record<string, unknown[]> {
  return Object.fromEntries(
    ENTITIES.map(entity => [
      entity,
      rows
        .filter(row => row.entity === entity && !row.isDeleted)
        .map(serializeRow),
    ]),
  );
}

export function createDataRoutes(state: ServerState): Hono {
  const routes = new Hono();

  routes.put('/profile', async context => {
    const account = authenticateRequest(state, context);
    const input = await readBody(context, 'ProfileInput');
    if (input.updatedAt > account.profile.updatedAt) {
      account.profile = {...account.profile, ...input};
      account.profileCursor = state.createCursor();
    }
    return context.json(account.profile);
  });

  for (const entity of ENTITIES) {
    const path = `/${entity.toLowerCase()}/:id` as const;

    routes.put(path, async context => {
      const account = authenticateRequest(state, context);
      const record = {
        id: context.req.param('id'),
        ...OPTIONAL_FIELDS[entity],
        ...(await readBody(context, INPUT_SCHEMAS[entity])),
      } as ApiRecord;
      return context.json(
        serializeRow(putRecord(state, account, entity, record)),
      );
    });

    routes.delete(path, context => {
      const account = authenticateRequest(state, context);
      const updatedAt = context.req.query('updatedAt');
      if (!updatedAt) {
        throw createApiError('validation_failed', {updatedAt: 'Required'});
      }
      const deletion = {entity, id: context.req.param('id'), updatedAt};
      return context.json(serializeRow(deleteRecord(state, account, deletion)));
    });
  }

  routes.get('/sync', context => {
    const {profile, profileCursor, rows} = authenticateRequest(state, context);
    const since = Number(context.req.query('since') ?? 0);
    const changedRows = [...rows.values()].filter(row => row.cursor > since);
    const pageRows = changedRows.slice(0, state.pageSize);
    const remainingCount = changedRows.length - pageRows.length;
    const hasMore = remainingCount > 0;
    const lastRowCursor = pageRows.at(-1)?.cursor ?? since;
    return context.json({
      profile: profileCursor > since ? profile : null,
      ...groupLiveRecords(pageRows),
      deletions: pageRows.filter(row => row.isDeleted).map(serializeRow),
      cursor: String(
        hasMore ? lastRowCursor : Math.max(lastRowCursor, profileCursor),
      ),
      hasMore,
      remainingCount: hasMore ? remainingCount : undefined,
      epoch: state.epoch,
    });
  });

  routes.get('/export', context => {
    const {profile, rows} = authenticateRequest(state, context);
    return context.json({
      exportedAt: new Date().toISOString(),
      profile,
      ...groupLiveRecords([...rows.values()]),
    });
  });

  return routes;
}
