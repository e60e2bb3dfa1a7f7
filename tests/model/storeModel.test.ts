import {
  array,
  assert,
  asyncProperty,
  boolean,
  constantFrom,
  nat,
  option,
  record,
} from 'fast-check';

import { defineCommands } from './commands';
import { toModel } from './referenceModel';
import { openDatabase } from '../../src/db/openDatabase';
import { loadAppData } from '../../src/db/repository';
import { createAppStore } from '../../src/store/appStore';
import { createId, createSmallHome } from '../support/plans';
import { createSeededDatabase } from '../support/seededDatabase';

const OPERATION_COUNT = Number(process.env.MODEL_OPERATION_COUNT ?? 5000);
const OPERATIONS_PER_RUN = 100;
const ACTION_NAMES = Object.keys(defineCommands({}));
const REPLACEMENT_NAMES = ['createPlan', 'replacePlan', 'wipePlan', 'restartMove'];
const READ_ONLY_NAMES = [
  'shareText',
  'shareBackup',
  'refreshToday',
  'showNotice',
  'clearNotice',
  'clearCompletion',
];

const step = record({
  selectors: array(nat(9999), { minLength: 6, maxLength: 6 }),
  name: constantFrom('Attic', 'ATTIC', 'Cellar', 'Büro', "Kids' den", '"; DROP TABLE items; --'),
  date: constantFrom('2027-02-09', '2027-03-28', '2026-12-31'),
  flag: boolean(),
  index: nat(4),
  /** The number of SQL statements that succeed before one fails. */
  failureOffset: option(nat(12), { freq: 2 }),
  followUp: constantFrom(
    'overlap',
    'overlap',
    'yield',
    'yield',
    'verify',
    'undo',
    'lateUndo',
    'restart',
  ),
});

async function createHarness() {
  const database = await createSeededDatabase(createSmallHome({ boxes: [{ room: 'Kitchen' }] }));
  const harness = {
    database,
    newIds: [],
    pendingActions: [],
    backups: [],
    statementsUntilFailure: -1,
  };
  const createRecordedId = () => {
    harness.newIds.push(createId());
    return harness.newIds.at(-1);
  };
  harness.services = {
    createId: createRecordedId,
    files: { deleteExports: async () => undefined },
  };
  harness.app = createAppStore(await openDatabase(database), harness.services);
  harness.model = toModel(harness.app.store.getState());
  database.setInterceptor(() => {
    harness.statementsUntilFailure -= 1;
    if (harness.statementsUntilFailure === -1) throw new Error('injected failure');
  });
  return harness;
}

/** Chooses an action and its arguments from what the store shows, as a user would. */
function chooseCommand(harness, { selectors, ...values }) {
  const { plan } = harness.app.store.getState();
  const pickRow = (rows, selectorIndex) => rows?.[selectors[selectorIndex] % rows.length];
  const item = pickRow(plan?.items, 1);
  const commands = defineCommands({
    ...values,
    plan,
    item,
    itemIds: [item?.id, pickRow(plan?.items, 2)?.id],
    room: pickRow(plan?.rooms, 3),
    box: pickRow(plan?.boxes, 4),
    milestone: pickRow(plan?.milestones, 1),
    backup: pickRow(harness.backups, 1),
  });
  // Replacements are rare, so that plans have time to grow.
  const allowsReplacement = !plan || selectors[5] % 5 === 0;
  const candidates = Object.entries(commands).filter(
    ([name, command]) => command && (allowsReplacement || !REPLACEMENT_NAMES.includes(name)),
  );
  return pickRow(candidates, 0);
}

function startAction(harness, stepValues) {
  const [actionName, { args, applyEffect }] = chooseCommand(harness, stepValues);
  if (harness.statementsUntilFailure < 0) {
    harness.statementsUntilFailure = stepValues.failureOffset ?? -1;
  }
  const result = harness.app.actions[actionName](...args);
  harness.pendingActions.push({ result, applyEffect, newIds: harness.newIds.splice(0) });
}

/** Applies exactly the acknowledged actions to the model, in the order of their calls. */
async function drainQueue(harness) {
  for (const { result, applyEffect, newIds } of harness.pendingActions.splice(0)) {
    if (await result) applyEffect(harness.model, newIds);
  }
}

async function verifyInvariants(harness) {
  await drainQueue(harness);
  harness.statementsUntilFailure = -1;
  const { settings, plan } = harness.app.store.getState();
  const storedData = await loadAppData(harness.database.connection);

  expect({ settings, plan }).toEqual(storedData);
  expect(toModel(storedData)).toEqual(harness.model);
  expect(harness.database.query('PRAGMA foreign_key_check')).toEqual([]);
  for (const table of ['rooms', 'items', 'boxes', 'milestones']) {
    expect(harness.database.query(`SELECT id FROM ${table}`)).toHaveLength(
      plan?.[table].length ?? 0,
    );
  }
  if (plan) harness.backups.push(plan);
}

/** Undo straight after an action restores the state before it. */
async function runWithUndo(harness, stepValues) {
  await drainQueue(harness);
  harness.app.actions.clearNotice();
  const previousModel = JSON.parse(JSON.stringify(harness.model));
  startAction(harness, stepValues);
  await drainQueue(harness);
  if (await harness.app.store.getState().notice?.onUndo?.()) harness.model = previousModel;
  await verifyInvariants(harness);
}

/** The model does not predict an Undo after later edits, so it adopts the store's result. */
async function undoEarlierAction(harness) {
  await verifyInvariants(harness);
  const { store } = harness.app;
  if (await store.getState().notice?.onUndo?.()) harness.model = toModel(store.getState());
  await verifyInvariants(harness);
}

async function restartStore(harness) {
  await drainQueue(harness);
  await harness.database.connection.closeAsync();
  harness.statementsUntilFailure = -1;
  harness.app = createAppStore(await openDatabase(harness.database), harness.services);
  await verifyInvariants(harness);
}

async function runStep(harness, stepValues) {
  const { followUp, selectors } = stepValues;
  if (followUp === 'undo') return runWithUndo(harness, stepValues);
  startAction(harness, stepValues);
  if (followUp === 'verify') await verifyInvariants(harness);
  if (followUp === 'lateUndo') await undoEarlierAction(harness);
  if (followUp === 'restart') await restartStore(harness);
  // Yielding some microtasks starts the next action in the middle of a transaction.
  if (followUp === 'yield') {
    for (let count = selectors[5] % 40; count > 0; count -= 1) await Promise.resolve();
  }
}

test('the model covers every store action that writes', async () => {
  const { app } = await createHarness();
  expect([...ACTION_NAMES, ...READ_ONLY_NAMES].sort()).toEqual(Object.keys(app.actions).sort());
});

test(`the store, the database and the model agree over ${OPERATION_COUNT} operations`, async () => {
  const steps = array(step, { minLength: OPERATIONS_PER_RUN, maxLength: OPERATIONS_PER_RUN });
  await assert(
    asyncProperty(steps, async (sequence) => {
      const harness = await createHarness();
      for (const stepValues of sequence) await runStep(harness, stepValues);
      await verifyInvariants(harness);
      harness.database.dispose();
    }),
    { numRuns: OPERATION_COUNT / OPERATIONS_PER_RUN, endOnFailure: true, unbiased: true },
  );
}, 3_600_000);
