// Runs random sequences of user actions through the services, and checks the books after each.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import {UnmergeableError} from '../../../src/services/inbox/resolveDuplicate';
import {UndoConflictError} from '../../../src/services/imports/undoImport';
import * as invoiceErrors from '../../../src/services/invoices/errors';
import {
  BeforeOpeningError,
  LastAccountError,
  OpeningDateError,
  saveAccount,
} from '../../../src/services/settings/accounts';
import {LockedPeriodError} from '../../../src/services/settings/lockDate';
import {DuplicateValueError} from '../../../src/services/settings/names';
import {RowInUseError} from '../../../src/services/settings/references';
import type {BusinessSetup} from '../../../src/services/setup/createBusiness';
import {LinkedPaymentError} from '../../../src/services/transactions/removeTransactions';
import {StaleChangeError} from '../../../src/services/transactions/undoChange';
import {addDays} from '../../../src/utils/dates';
import {CheckBooks, US_BUSINESS} from '../../checks/createCheckBooks';
import {VAT_REGISTERED_BUSINESS} from '../../demo/businessSetups';
import {createRandom} from '../../demo/random';
import {assertBooksWhole} from '../recordInvariants';
import {NoCandidateError, RandomAction, World} from './actionContext';
import {BooksState, loadBooksState} from './booksState';
import {assertNumbersUnused, assertTransactionsKept, loadFixedFigures} from './changeInvariants';
import {IMPORT_ACTIONS} from './importActions';
import {INVOICE_ACTIONS} from './invoiceActions';
import {RECEIPT_ACTIONS} from './receiptActions';
import {assertReportsAgree} from './reportInvariants';
import {CALENDAR_ACTIONS, SETTINGS_ACTIONS} from './settingsActions';
import {TRANSACTION_ACTIONS} from './transactionActions';

const DAILY_ACTIONS = {...TRANSACTION_ACTIONS, ...IMPORT_ACTIONS, ...RECEIPT_ACTIONS};
/** A run draws from one set. The narrow sets reach longer chains of actions on one record. */
const ACTION_SETS = [
  {...DAILY_ACTIONS, ...INVOICE_ACTIONS, ...SETTINGS_ACTIONS},
  {...DAILY_ACTIONS, ...INVOICE_ACTIONS},
  {...TRANSACTION_ACTIONS, ...IMPORT_ACTIONS},
  {...INVOICE_ACTIONS, ...CALENDAR_ACTIONS},
];
const MAX_ACTION_COUNT = 120;

/** The errors that the screens explain. Any other error is a fault. */
const REFUSALS = [
  ...Object.values(invoiceErrors),
  BeforeOpeningError,
  DuplicateValueError,
  LastAccountError,
  LinkedPaymentError,
  LockedPeriodError,
  OpeningDateError,
  RowInUseError,
  StaleChangeError,
  UndoConflictError,
  UnmergeableError,
];

interface Model {
  /** The books after the latest action. */
  state: BooksState;
  issuedNumbers: Set<string>;
}

async function runAction(
  model: Model,
  world: World,
  action: RandomAction,
  seed: number,
): Promise<void> {
  const before = model.state;
  const {lockDate} = before.reference.business;
  const random = createRandom(seed);
  const fixedFigures = await world.books.database.read(session =>
    loadFixedFigures(session, before, lockDate, action),
  );

  try {
    await action.run({world, database: world.books.database, state: before, random});
  } catch (error) {
    if (error instanceof NoCandidateError) {
      return;
    }
    if (!REFUSALS.some(refusal => error instanceof refusal)) {
      throw error;
    }
  }

  const {database} = world.books;
  await assertBooksWhole(database);
  await database.read(async session => {
    const after = await loadBooksState(session);
    assert.deepEqual(await loadFixedFigures(session, after, lockDate, action), fixedFigures);
    await assertReportsAgree(session, after, {
      basis: random.pickItem(['cash', 'accrual']),
      to: addDays(after.today, random.pickItem([-3, 0, 10])),
    });
    if (!action.replacesBooks) {
      assertNumbersUnused(before, after, model.issuedNumbers);
    }
    if (!action.replacesBooks && !action.removesTransactions) {
      assertTransactionsKept(before, after);
    }
    model.state = after;
  });
}

function createCommands(
  actions: Record<string, RandomAction>,
): fc.Arbitrary<Iterable<fc.AsyncCommand<Model, World>>> {
  // The action draws its inputs from the seed, so a smaller seed is no simpler.
  const seeds = fc.noShrink(fc.noBias(fc.integer({min: 1, max: 2 ** 31 - 2})));
  const commands = Object.entries(actions).flatMap(([name, action]) => {
    const command = seeds.map(seed => ({
      check: () => true,
      run: (model: Model, world: World) => runAction(model, world, action, seed),
      toString: () => name,
    }));
    return Array.from({length: action.weight}, () => command);
  });
  return fc.commands(commands, {maxCommands: MAX_ACTION_COUNT, size: 'max'});
}

/** Rejects with the shortest sequence of actions that it finds to break an invariant. */
export function runRandomActions(
  createBooks: (setup: BusinessSetup) => Promise<CheckBooks>,
  parameters: Pick<fc.Parameters, 'seed' | 'numRuns' | 'endOnFailure'>,
): Promise<void> {
  const property = fc.asyncProperty(
    fc.constantFrom(VAT_REGISTERED_BUSINESS, VAT_REGISTERED_BUSINESS, US_BUSINESS),
    fc.oneof(...ACTION_SETS.map(createCommands)),
    async (setup, commands) => {
      const world: World = {books: await createBooks(setup), undoCallbacks: [], backup: null};
      try {
        await saveAccount(world.books.database, {name: 'Card', type: 'card'});
        const state = await world.books.database.read(loadBooksState);
        const model = {state, issuedNumbers: new Set<string>()};
        await fc.asyncModelRun(() => ({model, real: world}), commands);
      } finally {
        await world.books.database.close();
      }
    },
  );
  return fc.assert(property, {...parameters, unbiased: true});
}
