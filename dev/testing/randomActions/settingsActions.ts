import assert from 'node:assert/strict';
import {runLocalStage} from '../../../src/services/ai/localStage';
import {deleteRule, saveRule} from '../../../src/services/categorisation/rules';
import {runInvoiceChecks} from '../../../src/services/invoices/invoiceChecks';
import {
  deleteAccount,
  saveAccount,
  setAccountArchived,
} from '../../../src/services/settings/accounts';
import {saveBusinessDetails} from '../../../src/services/settings/businessDetails';
import {
  deleteCategory,
  proposeLedgerCode,
  saveCategory,
  setCategoryArchived,
} from '../../../src/services/settings/categories';
import {setLockDate} from '../../../src/services/settings/lockDate';
import {deleteTaxCode, saveTaxCode} from '../../../src/services/settings/taxCodes';
import {addDays} from '../../../src/utils/dates';
import {createFakeLocalModel} from '../../platform/fakeLocalModel';
import {dumpBooks, exportBytes, restoreContent} from '../testBackups';
import {
  ActionContext,
  RandomAction,
  pickAccountId,
  pickBoolean,
  pickCandidate,
  pickCategory,
  pickDate,
  pickTaxCodeId,
} from './actionContext';

const ACCOUNT_TYPES = ['bank', 'cash', 'card'] as const;
const CATEGORY_TYPES = ['income', 'expense', 'transfer'] as const;

/** Returns the backup's content without what a restore advances: the document numbering. */
async function dumpRecords({world}: ActionContext): Promise<object> {
  const dump = await dumpBooks(world.books);
  return {...dump, business: null, invoice_settings: null, used_numbers: null};
}

export const CALENDAR_ACTIONS: Record<string, RandomAction> = {
  setLockDate: {
    weight: 2,
    run: context => setLockDate(context.database, pickBoolean(context) ? pickDate(context) : null),
  },
  passDays: {
    weight: 2,
    run({world, database, state, random}) {
      world.books.clock.setToday(addDays(state.today, random.pickItem([1, 2, 4, 20])));
      return runInvoiceChecks(database);
    },
  },
};

export const SETTINGS_ACTIONS: Record<string, RandomAction> = {
  ...CALENDAR_ACTIONS,
  saveRule: {
    weight: 1,
    run: context =>
      saveRule(context.database, {
        field: 'payee',
        op: 'contains',
        value: context.random.pickItem(['paper', 'fuel', 'brook']),
        categoryId: pickCategory(context).id,
      }),
  },
  deleteRule: {
    weight: 1,
    run: context => deleteRule(context.database, pickCandidate(context, context.state.rules)),
  },
  runModel: {
    weight: 2,
    run({database, random}) {
      const answer = {categoryKey: 'office', confidence: random.pickItem([0.6, 0.9])} as const;
      return runLocalStage(database, createFakeLocalModel(answer), new Set());
    },
  },
  saveCategory: {
    weight: 2,
    run(context) {
      const {reference} = context.state;
      const type = context.random.pickItem(CATEGORY_TYPES);
      return saveCategory(context.database, {
        id: [...reference.categories.values()].find(({name}) => name === 'Events')?.id,
        name: 'Events',
        type,
        ledgerCode: proposeLedgerCode(reference, type),
        icon: 'tag',
        color: '#000000',
        defaultTaxCodeId: pickTaxCodeId(context),
      });
    },
  },
  archiveCategory: {
    weight: 1,
    run(context) {
      const categories = [...context.state.reference.categories.values()];
      const category = categories.find(({archived}) => archived) ?? pickCategory(context);
      return setCategoryArchived(context.database, category.id, !category.archived);
    },
  },
  deleteCategory: {
    weight: 1,
    run: context => deleteCategory(context.database, pickCategory(context).id),
  },
  changeAccountType: {
    weight: 1,
    run(context) {
      const account = pickCandidate(context, [...context.state.reference.accounts.values()]);
      const type = context.random.pickItem(ACCOUNT_TYPES);
      return saveAccount(context.database, {...account, type});
    },
  },
  saveOpeningBalance: {
    weight: 1,
    movesMoney: true,
    run(context) {
      const {random, state} = context;
      const newAccount = {name: `Account ${random.nextInteger(1, 2)}`, type: 'bank'} as const;
      return saveAccount(context.database, {
        ...random.pickItem([newAccount, ...state.reference.accounts.values()]),
        openingBalance: random.pickItem([0, 50_000, -2500]),
        openingDate: addDays(pickDate(context), -random.pickItem([0, 30])),
      });
    },
  },
  removeAccount: {
    weight: 1,
    movesMoney: true,
    run: context =>
      pickBoolean(context)
        ? deleteAccount(context.database, pickAccountId(context))
        : setAccountArchived(context.database, pickAccountId(context), pickBoolean(context)),
  },
  changeTaxCode: {
    weight: 1,
    run(context) {
      const taxCode = pickCandidate(context, [...context.state.reference.taxCodes.values()]);
      return pickBoolean(context)
        ? saveTaxCode(context.database, {...taxCode, ratePermille: '175'})
        : deleteTaxCode(context.database, taxCode.id);
    },
  },
  changeRegistration: {
    weight: 1,
    run: ({database, random, state}) =>
      saveBusinessDetails(database, {
        ...state.reference.business,
        isTaxRegistered: random.pickItem([true, true, false]),
      }),
  },
  backUp: {
    weight: 1,
    async run(context) {
      const content = await exportBytes(context.world.books);
      context.world.backup = {content, dump: await dumpRecords(context)};
    },
  },
  restoreBackup: {
    weight: 1,
    replacesBooks: true,
    async run(context) {
      const {world} = context;
      const {content, dump} = pickCandidate(context, world.backup ? [world.backup] : []);
      world.books = await restoreContent(world.books, content);
      world.backup = null;
      world.undoCallbacks = [];
      assert.deepEqual(await dumpRecords(context), dump);
      await runInvoiceChecks(world.books.database);
    },
  },
};
