import {VAT_REGISTERED_BUSINESS} from '../../../dev/demo/businessSetups';
import {addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {saveRule} from '../categorisation/rules';
import {getProfit, sumPostings} from '../ledger/ledgerTotals';
import {loadTransaction} from '../transactions/loadTransactions';
import {storeTransactions} from '../transactions/storeTransactions';
import {
  FixedCategoryTypeError,
  deleteCategory,
  proposeLedgerCode,
  saveCategory,
  setCategoryArchived,
} from './categories';
import {DuplicateValueError} from './names';
import {loadReferenceData} from './referenceData';
import {RowInUseError} from './references';

const TOOL_HIRE = {
  name: 'Tool hire',
  type: 'expense',
  ledgerCode: '7000',
  icon: 'tools',
  color: '#36a2eb',
  defaultTaxCodeId: 1,
};
let books;
let category;

beforeEach(async () => {
  books = await createTestBooks(VAT_REGISTERED_BUSINESS);
  category = await saveCategory(books.database, TOOL_HIRE);
});

const readProfit = () => books.database.read(session => getProfit(session, 'cash'));
const readReference = () => books.database.read(loadReferenceData);
const readRecord = ({id}) => books.database.read(session => loadTransaction(session, id));

function savePaperRule() {
  const rule = {field: 'payee', op: 'contains', value: 'paper', categoryId: category.id};
  return saveRule(books.database, rule);
}

/** Adds a transaction that awaits review with two disagreeing confirmations, the latest first. */
async function addDisputedTransaction(latestId, previousId) {
  await addTestTransaction(books, {amount: 100, categoryId: previousId});
  await addTestTransaction(books, {amount: 200, categoryId: latestId});
  return addTestTransaction(books, {amount: 300});
}

test.each([
  ['name', {name: 'tool HIRE', ledgerCode: '7010'}],
  ['ledger code', {name: 'Skips'}],
])('rejects the %s of another category', async (_, input) => {
  const result = saveCategory(books.database, {...TOOL_HIRE, ...input});

  await expect(result).rejects.toThrow(DuplicateValueError);
});

test('proposes a free ledger code', async () => {
  expect(proposeLedgerCode(await readReference(), 'expense')).toBe('7010');
});

describe('a change of type', () => {
  test('to income moves the net amounts to income', async () => {
    await addTestTransaction(books, {amount: 1200, direction: 'in', categoryId: category.id});

    await saveCategory(books.database, {...category, type: 'income'});

    expect(await readProfit()).toEqual({income: 1000, expenses: 0, profit: 1000});
  });

  test('to transfer removes the tax', async () => {
    await addTestTransaction(books, {amount: 1200, categoryId: category.id});

    await saveCategory(books.database, {...category, type: 'transfer'});

    const filter = {basis: 'cash', ledgers: ['tax', 'expense']};
    expect(await books.database.read(session => sumPostings(session, filter))).toBe(0);
  });

  test('reaches only its own line of a split', async () => {
    const record = await addTestTransaction(books, {amount: 1000});
    const noTax = {taxCodeId: null, taxAmount: 0, isTaxPosted: false};
    const splits = [
      {...noTax, amount: 700, categoryId: category.id},
      {...noTax, amount: 300, categoryId: books.categoryIds.meals},
    ];
    await books.database.write(async session =>
      storeTransactions(session, await loadReferenceData(session), [
        {...record, status: 'confirmed', splits},
      ]),
    );

    await saveCategory(books.database, {...category, type: 'transfer'});

    expect((await readProfit()).expenses).toBe(300);
  });

  test('is refused for a default category', async () => {
    const transfer = (await readReference()).categories.get(books.categoryIds.transfer);

    const result = saveCategory(books.database, {...transfer, type: 'income'});

    await expect(result).rejects.toThrow(FixedCategoryTypeError);
  });
});

describe('an archived category', () => {
  test('is no longer suggested in the inbox', async () => {
    const record = await addDisputedTransaction(category.id, books.categoryIds.meals);

    await setCategoryArchived(books.database, category.id, true);

    expect((await readRecord(record)).suggestion.categoryId).toBe(books.categoryIds.meals);
  });

  test('is no longer an alternative', async () => {
    const record = await addDisputedTransaction(books.categoryIds.meals, category.id);

    await setCategoryArchived(books.database, category.id, true);

    expect((await readRecord(record)).suggestion.alternatives).toEqual([]);
  });

  test('keeps what a rule filed under it when the pipeline runs again', async () => {
    await savePaperRule();
    const record = await addTestTransaction(books);
    await setCategoryArchived(books.database, category.id, true);

    await savePaperRule();

    expect((await readRecord(record)).categoryId).toBe(category.id);
  });

  test('is used by its rules again once restored', async () => {
    await savePaperRule();
    await setCategoryArchived(books.database, category.id, true);

    await setCategoryArchived(books.database, category.id, false);

    expect((await addTestTransaction(books)).categoryId).toBe(category.id);
  });
});

describe('deleteCategory', () => {
  test('deletes an unused category', async () => {
    await deleteCategory(books.database, category.id);

    expect((await readReference()).categories.has(category.id)).toBe(false);
  });

  test.each([
    ['a transaction', () => addTestTransaction(books, {categoryId: category.id})],
    ['a rule', savePaperRule],
  ])('refuses the category of %s', async (_, addUse) => {
    await addUse();

    await expect(deleteCategory(books.database, category.id)).rejects.toThrow(RowInUseError);
  });

  test('refuses a default category', async () => {
    const result = deleteCategory(books.database, books.categoryIds.training);

    await expect(result).rejects.toThrow(RowInUseError);
  });
});
