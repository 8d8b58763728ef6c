import {addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {insertRows} from '../../database/bulk';
import {transactions} from '../../database/schema';
import {CancelledError} from '../../utils/progress';
import {loadTransaction} from '../transactions/loadTransactions';
import {loadRules} from './categoriser';
import {previewRule} from './ruleMatches';
import {deleteRule, moveRule, restoreRule, saveRule} from './rules';
import {InvalidRuleError, findConditionProblem} from './ruleValidation';

const FUEL_CONDITION = {field: 'payee', op: 'contains', value: 'FUEL'};
let books;

beforeEach(async () => {
  books = await createTestBooks();
});

async function saveFuelRule(input = {}, options = {}) {
  const rule = {...FUEL_CONDITION, categoryId: books.categoryIds.vehicle, ...input};
  return (await saveRule(books.database, rule, options)).rule;
}

function addFuelPurchase(input = {}) {
  return addTestTransaction(books, {payee: 'Fuel Stop 12', ...input});
}

async function readCategoryId({id}) {
  return (await books.database.read(session => loadTransaction(session, id))).categoryId;
}

async function readRuleValues() {
  return (await books.database.read(loadRules)).map(rule => rule.value);
}

describe('saveRule', () => {
  test('categorises a matching unconfirmed transaction', async () => {
    const purchase = await addFuelPurchase();

    await saveFuelRule();

    expect(await readCategoryId(purchase)).toBe(books.categoryIds.vehicle);
  });

  test('leaves a confirmed transaction as it is', async () => {
    const purchase = await addFuelPurchase({categoryId: books.categoryIds.meals});

    await saveFuelRule();

    expect(await readCategoryId(purchase)).toBe(books.categoryIds.meals);
  });

  test('leaves existing transactions as they are on request', async () => {
    const purchase = await addFuelPurchase();

    await saveFuelRule({}, {isAppliedToExisting: false});

    expect(await readCategoryId(purchase)).toBeNull();
  });

  test('withdraws an edited rule from what it no longer matches', async () => {
    const purchase = await addFuelPurchase();
    const {id} = await saveFuelRule();

    await saveFuelRule({id, value: 'diesel'});

    expect(await readCategoryId(purchase)).toBeNull();
  });

  test('keeps the position of an edited rule', async () => {
    const {id} = await saveFuelRule({value: 'a'});
    await saveFuelRule({value: 'b'});

    await saveFuelRule({id, value: 'c'});

    expect(await readRuleValues()).toEqual(['c', 'b']);
  });

  test('puts a rule first on request', async () => {
    await saveFuelRule({value: 'a'});

    await saveFuelRule({value: 'b'}, {isFirst: true});

    expect(await readRuleValues()).toEqual(['b', 'a']);
  });

  test('rejects an invalid pattern', async () => {
    await expect(saveFuelRule({op: 'regex', value: '(fuel'})).rejects.toThrow(InvalidRuleError);
  });
});

test('moving a rule up lets it decide', async () => {
  const purchase = await addFuelPurchase();
  await saveFuelRule();
  const stopRule = await saveFuelRule({value: 'stop', categoryId: books.categoryIds.travel});

  await moveRule(books.database, stopRule.id, 0);

  expect(await readCategoryId(purchase)).toBe(books.categoryIds.travel);
});

test('deleting a rule withdraws its category', async () => {
  const purchase = await addFuelPurchase();

  await deleteRule(books.database, await saveFuelRule());

  expect(await readCategoryId(purchase)).toBeNull();
});

test('a restored rule returns to its position', async () => {
  await saveFuelRule({value: 'a'});
  const rule = await saveFuelRule({value: 'b'});
  await saveFuelRule({value: 'c'});
  await deleteRule(books.database, rule);

  await restoreRule(books.database, rule);

  expect(await readRuleValues()).toEqual(['a', 'b', 'c']);
});

describe('previewRule', () => {
  test.each([
    ['payee', 'contains', 'CAFÉ', 1],
    ['payee', 'contains', 'cafe', 0],
    ['payee', 'equals', 'fuel stop 12', 1],
    ['payee', 'startsWith', 'stop', 0],
    ['payee', 'regex', '^(fuel|café)', 2],
    ['payee', 'contains', '%', 0],
    ['note', 'contains', 'van', 1],
    ['amount', 'equals', '450', 1],
    ['amount', 'moreThan', '450', 1],
    ['amount', 'lessThan', '450', 0],
  ])('%s %s %s has %i matches', async (field, op, value, expectedCount) => {
    await addFuelPurchase({amount: 6000, note: 'For the van'});
    await addTestTransaction(books, {payee: 'Café Nord', amount: 450});

    const preview = await previewRule(books.database, {field, op, value});

    expect(preview.matchCount).toBe(expectedCount);
  });

  test('counts the unconfirmed matches separately', async () => {
    await addFuelPurchase({categoryId: books.categoryIds.vehicle});
    await addFuelPurchase({payee: 'Fuelco'});

    const preview = await previewRule(books.database, FUEL_CONDITION);

    expect(preview).toMatchObject({matchCount: 2, unconfirmedCount: 1});
  });

  test('counts beyond one page', async () => {
    const purchase = await addFuelPurchase();
    const copies = Array.from({length: 1200}, () => ({...purchase, id: undefined}));
    await books.database.write(session => insertRows(session, transactions, copies));

    expect((await previewRule(books.database, FUEL_CONDITION)).matchCount).toBe(1201);
  });

  test('names an earlier rule that would decide instead', async () => {
    await addFuelPurchase();
    const earlierRule = await saveFuelRule({value: 'stop'});

    const preview = await previewRule(books.database, FUEL_CONDITION);

    expect(preview.overridingRule).toEqual(earlierRule);
  });

  test('can be cancelled', async () => {
    const preview = previewRule(books.database, FUEL_CONDITION, {signal: AbortSignal.abort()});

    await expect(preview).rejects.toThrow(CancelledError);
  });

  test('finishes a pattern that backtracking engines need exponential time for', async () => {
    await addFuelPurchase({payee: `${'a'.repeat(100)}!`});

    const preview = await previewRule(books.database, {
      field: 'payee',
      op: 'regex',
      value: '(a+)+$',
    });

    expect(preview.matchCount).toBe(0);
  });
});

test.each([
  [{value: '  '}, 'empty'],
  [{value: 'x'.repeat(201)}, 'tooLong'],
  [{op: 'moreThan'}, 'operator'],
  [{field: 'amount', op: 'equals', value: '1.5'}, 'amount'],
  [{op: 'regex', value: '[a-'}, 'patternSyntax'],
  [{op: 'regex', value: '(?=a)'}, 'patternSyntax'],
  [{op: 'regex', value: '(.?){900}'}, 'patternTooComplex'],
])('the condition %j has the problem %s', (condition, expectedKind) => {
  expect(findConditionProblem({...FUEL_CONDITION, ...condition}).kind).toBe(expectedKind);
});

test('an amount rule distinguishes transactions with the same text', async () => {
  const small = await addFuelPurchase({amount: 400});
  const large = await addFuelPurchase({amount: 6000});
  await saveFuelRule({
    field: 'amount',
    op: 'lessThan',
    value: '500',
    categoryId: books.categoryIds.meals,
  });

  await saveFuelRule();

  expect([await readCategoryId(small), await readCategoryId(large)]).toEqual([
    books.categoryIds.meals,
    books.categoryIds.vehicle,
  ]);
});
