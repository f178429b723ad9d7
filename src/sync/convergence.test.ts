import fc from 'fast-check';
import {ApiClient} from '@dev/api/ApiClient';
import {HeldNetwork} from '@dev/testing/HeldNetwork';
import {
  buildAdjustment,
  buildConsumption,
  buildPurchase,
  buildTransfer,
  CELLAR,
  createSequentialId,
  GARAGE,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';
import {
  CREDENTIALS,
  flushPromises,
  installFakeTimeouts,
  setUpSync,
} from '@dev/testing/syncFixture';
import {omitPosition} from '@domain/entries';
import {deleteRecords} from '@store/recordThunks';
import {signOut} from './accountThunks';
import {collectReferencedIds} from './references';

installFakeTimeouts();

const SEED = 20_270_111;
const TEST_TIMEOUT_MILLISECONDS = 300_000;
const ENTRY_BUILDERS = [
  buildPurchase,
  buildConsumption,
  buildAdjustment,
  buildTransfer,
];

function pickItem(items, index) {
  return items[index % items.length];
}

function save({phone, versions}, ...drafts) {
  versions.push(...phone.save(...drafts).map(omitPosition));
}

function remove({phone, versions, undoStacks}, record) {
  undoStacks
    .get(phone)
    .push(...phone.store.dispatch(deleteRecords([record.id])));
  versions.push(phone.findRecord(record.id));
}

function listCatalogItems({household}) {
  return [...household.locations, ...household.bagTypes];
}

/** What a user can do in the app. `index` chooses the record and its new values. */
const USER_ACTIONS = {
  addEntry(context, index) {
    const {locations, bagTypes} = context.phone.household;
    const [from, to] = [index, index + 1].map(other =>
      pickItem(locations, other),
    );
    const bagType = pickItem(bagTypes, index);
    const entry = pickItem(ENTRY_BUILDERS, index >> 2)('2027-01-10');
    if (bagType && from !== to) {
      const references =
        entry.kind === 'transfer'
          ? {fromLocationId: from.id, toLocationId: to.id}
          : {locationId: from.id};
      save(context, {...entry, ...references, bagTypeId: bagType.id});
    }
  },
  editEntry(context, index) {
    const entry = pickItem(context.phone.household.entries, index);
    if (entry) {
      save(context, {...entry, bags: index + 1});
    }
  },
  deleteEntry(context, index) {
    const entry = pickItem(context.phone.household.entries, index);
    if (entry) {
      remove(context, entry);
    }
  },
  addCatalogItem(context, index) {
    save(context, {
      ...pickItem([GARAGE, STANDARD_BAG], index),
      id: createSequentialId(),
    });
  },
  renameCatalogItem(context, index) {
    const item = pickItem(listCatalogItems(context.phone), index);
    if (item) {
      save(context, {...item, name: `Name ${index}`});
    }
  },
  deleteCatalogItem(context, index) {
    const usedIds = collectReferencedIds(context.phone.household.entries);
    const unusedItems = listCatalogItems(context.phone).filter(
      item => !usedIds.has(item.id),
    );
    if (unusedItems.length > 0) {
      remove(context, pickItem(unusedItems, index));
    }
  },
  undoDelete(context) {
    save(context, ...context.undoStacks.get(context.phone).splice(-1));
  },
  editProfile(context, index) {
    save(context, {
      ...context.phone.household.profile,
      annualBudget: index + 1,
    });
  },
};

const SYSTEM_ACTIONS = {
  startSync: ({phone}) => void phone.sync(),
  async deliverMessages({network}, index) {
    for (let count = 0; count <= index % 12; count++) {
      await network.deliverMessage(index + count);
      await flushPromises();
    }
  },
  dropMessage: ({network}, index) => network.dropMessage(index),
  timeOut: () => jest.advanceTimersByTime(15_000),
  restart: ({phone}) => phone.restart(),
};

const SESSION_ACTIONS = {
  expireTokens: ({server}) => server.expireAccessTokens(),
  signOut: ({phone}) => phone.store.dispatch(signOut()),
};

const BACKUP_ACTIONS = {
  createBackup: ({server, backups}) => backups.push(server.createSnapshot()),
  restoreBackup: ({server, backups}, index) =>
    server.restoreSnapshot(pickItem(backups, index)),
};

const ACTIONS = {
  ...USER_ACTIONS,
  ...SYSTEM_ACTIONS,
  ...SESSION_ACTIONS,
  ...BACKUP_ACTIONS,
};

function createScenarioArbitrary(rareActions) {
  const pickName = actions => fc.constantFrom(...Object.keys(actions));
  const step = fc.record({
    name: fc.oneof(
      {arbitrary: pickName(USER_ACTIONS), weight: 8},
      {arbitrary: fc.constantFrom('addEntry', 'startSync'), weight: 3},
      {arbitrary: fc.constant('deliverMessages'), weight: 4},
      {arbitrary: pickName(SYSTEM_ACTIONS), weight: 4},
      {arbitrary: pickName(rareActions), weight: 1},
    ),
    phoneIndex: fc.nat(2),
    index: fc.nat(59),
  });
  const clockSkew = fc.constantFrom(0, 1, -3_600_000, 3_600_000);
  return fc.record({
    clockSkews: fc.tuple(clockSkew, clockSkew, clockSkew),
    steps: fc.array(step, {minLength: 1, maxLength: 60, size: 'max'}),
  });
}

async function signInIfSignedOut({phone, server, undoStacks}) {
  if (phone.session.status === 'signedOut') {
    const phoneFetch = phone.fetch;
    undoStacks.set(phone, []);
    phone.fetch = server.fetch;
    await phone.signIn(CREDENTIALS);
    phone.fetch = phoneFetch;
  }
}

async function runScenario({clockSkews, steps}) {
  const {server, phone: firstPhone, addPhone} = await setUpSync(4);
  firstPhone.save(CELLAR);
  await firstPhone.sync();
  const phones = [firstPhone, await addPhone(), await addPhone()];
  const network = new HeldNetwork(server.fetch);
  const context = {
    server,
    network,
    versions: [],
    backups: [server.createSnapshot()],
    undoStacks: new Map(phones.map(phone => [phone, []])),
  };
  phones.forEach((phone, index) => {
    phone.clock.advanceTime(clockSkews[index]);
    phone.fetch = network.fetch;
  });

  for (const {name, phoneIndex, index} of steps) {
    const phone = phones[phoneIndex];
    phones.forEach(other => other.clock.advanceTime(index % 3));
    await signInIfSignedOut({...context, phone});
    if (!(phone.settings.isRestoring && name in USER_ACTIONS)) {
      await ACTIONS[name]({...context, phone}, index);
    }
    await flushPromises();
  }

  phones.forEach(phone => (phone.fetch = server.fetch));
  await network.deliverAllMessages();
  await flushPromises();
  for (const phone of [...phones, ...phones, ...phones]) {
    phone.connectivity.setOnline(true);
    await flushPromises();
    await signInIfSignedOut({...context, phone});
    await flushPromises();
  }
  await Promise.all(phones.map(phone => phone.stop()));
  return {server, phones, versions: context.versions};
}

/** Reads the server without the app's client. */
async function listServerRecords(server) {
  const api = new ApiClient('https://api.pelletry.test', server.fetch);
  const {accessToken} = await api.call('POST', '/auth/login', CREDENTIALS);
  const {exportedAt, ...records} = await api
    .withToken(accessToken)
    .call('GET', '/export');
  return Object.values(records)
    .flat()
    .sort((first, second) => (first.id < second.id ? -1 : 1));
}

function getFields({kind, syncState, syncFailure, ...fields}) {
  return kind === 'tombstone' ? undefined : fields;
}

/** A deleted bag type or location is exempt, because an entry can restore it. */
function expectLatestVersions(serverRecords, versions) {
  for (const id of new Set(versions.map(version => version.id))) {
    const history = versions.filter(version => version.id === id);
    const latestTime = history
      .map(version => version.updatedAt)
      .sort()
      .at(-1);
    if (!history.some(version => version.deletedItem)) {
      expect(
        history
          .filter(version => version.updatedAt === latestTime)
          .map(getFields),
      ).toContainEqual(serverRecords.find(record => record.id === id));
    }
  }
}

async function checkConvergence(scenario) {
  const {server, phones, versions} = await runScenario(scenario);
  const serverRecords = await listServerRecords(server);

  expectLatestVersions(serverRecords, versions);
  for (const phone of phones) {
    const records = phone.listLiveRecords();
    expect(records.map(getFields)).toEqual(serverRecords);
    expect(
      [...records, ...phone.household.tombstones].filter(
        record => record.syncState !== 'synced',
      ),
    ).toEqual([]);
    expect(records.map(record => record.id)).toEqual(
      expect.arrayContaining([...collectReferencedIds(records)]),
    );
  }
}

test(
  'three phones and the server converge on the latest version of every record',
  () =>
    fc.assert(
      fc.asyncProperty(
        createScenarioArbitrary(SESSION_ACTIONS),
        checkConvergence,
      ),
      {seed: SEED, numRuns: 500},
    ),
  TEST_TIMEOUT_MILLISECONDS,
);

test(
  'they also converge when the server is restored from backups',
  () =>
    fc.assert(
      fc.asyncProperty(
        createScenarioArbitrary(BACKUP_ACTIONS),
        checkConvergence,
      ),
      {seed: SEED, numRuns: 100},
    ),
  TEST_TIMEOUT_MILLISECONDS,
);
