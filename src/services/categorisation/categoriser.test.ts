import {eq} from 'drizzle-orm';
import {addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {categories, rules} from '../../database/schema';
import {loadTransaction} from '../transactions/loadTransactions';

function addRule({database}, rule) {
  return database.write(({db}) =>
    db.insert(rules).values({priority: 1, field: 'payee', op: 'contains', ...rule}),
  );
}

test('a rule decides before history', async () => {
  const books = await createTestBooks();
  await addTestTransaction(books, {payee: 'Fuel Stop', categoryId: books.categoryIds.meals});
  await addTestTransaction(books, {payee: 'Fuel Stop', categoryId: books.categoryIds.meals});
  await addRule(books, {value: 'FUEL', categoryId: books.categoryIds.vehicle});

  const record = await addTestTransaction(books, {payee: 'Fuel Stop 12'});

  expect(record).toMatchObject({
    categoryId: books.categoryIds.vehicle,
    status: 'suggested',
    suggestion: {source: 'rule', confidence: 1},
  });
});

test('two agreeing confirmations give confidence 0.95', async () => {
  const books = await createTestBooks();
  await addTestTransaction(books, {categoryId: books.categoryIds.office});
  await addTestTransaction(books, {categoryId: books.categoryIds.office});

  const record = await addTestTransaction(books, {payee: 'CARD PAYMENT TO PAPER CO ON 12-03'});

  expect(record.suggestion).toMatchObject({source: 'history', confidence: 0.95});
});

test('disagreeing confirmations leave the transaction uncategorised with both categories', async () => {
  const books = await createTestBooks();
  await addTestTransaction(books, {categoryId: books.categoryIds.office});
  await addTestTransaction(books, {categoryId: books.categoryIds.stock});

  const record = await addTestTransaction(books);

  expect(record).toMatchObject({
    status: 'uncategorised',
    suggestion: {
      categoryId: books.categoryIds.stock,
      alternatives: [{categoryId: books.categoryIds.office}],
    },
  });
});

test('a token overlap of 0.8 gives confidence 0.7', async () => {
  const books = await createTestBooks();
  await addTestTransaction(books, {payee: 'Trade Counter', categoryId: books.categoryIds.stock});

  const record = await addTestTransaction(books, {payee: 'Northgate Trade Counter'});

  expect(record.suggestion).toMatchObject({source: 'similar', confidence: 0.7});
});

test('"Uber" does not decide "Uber Eats"', async () => {
  const books = await createTestBooks();
  await addTestTransaction(books, {payee: 'Uber', categoryId: books.categoryIds.travel});

  const record = await addTestTransaction(books, {payee: 'Uber Eats'});

  expect(record.suggestion).toBeNull();
});

test('an archived category is never suggested', async () => {
  const books = await createTestBooks();
  const {office} = books.categoryIds;
  await addTestTransaction(books, {categoryId: office});
  await addRule(books, {value: 'paper', categoryId: office});
  await books.database.write(({db}) =>
    db.update(categories).set({archived: true}).where(eq(categories.id, office)),
  );

  const record = await addTestTransaction(books);

  expect(record.suggestion).toBeNull();
});

test('a confirmation categorises the unconfirmed transactions of its payee', async () => {
  const books = await createTestBooks();
  const {id} = await addTestTransaction(books);

  await addTestTransaction(books, {amount: 2000, categoryId: books.categoryIds.office});

  const record = await books.database.read(session => loadTransaction(session, id));
  expect(record).toMatchObject({status: 'suggested', categoryId: books.categoryIds.office});
});
