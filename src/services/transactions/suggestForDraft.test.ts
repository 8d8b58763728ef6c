import {createFakeLocalModel} from '../../../dev/platform/fakeLocalModel';
import {addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {
  getRuleText,
  listCommonCategoryIds,
  listPayeeCompletions,
  suggestForDraft,
} from './suggestForDraft';

describe('the suggestion while typing', () => {
  const fields = {displayPayee: 'Paper Co', note: '', amount: 0, direction: 'out'} as const;
  const localModel = createFakeLocalModel({categoryKey: 'meals', confidence: 0.6});

  test('comes from the model for an unknown payee', async () => {
    const {database, categoryIds} = await createTestBooks();

    const suggestion = await suggestForDraft(database, localModel, null, fields);

    expect(suggestion).toMatchObject({source: 'localAi', categoryId: categoryIds.meals});
  });

  test('prefers an earlier confirmation to the model', async () => {
    const books = await createTestBooks();
    await addTestTransaction(books, {categoryId: books.categoryIds.office});

    const suggestion = await suggestForDraft(books.database, localModel, null, fields);

    expect(suggestion?.categoryId).toBe(books.categoryIds.office);
  });
});

test('completes a payee from the start of any word, most used first', async () => {
  const books = await createTestBooks();
  for (const payee of ['Lantern Café', 'Cable Depot', 'Cable Depot', 'Local Bakery']) {
    await addTestTransaction(books, {payee});
  }

  const completions = await books.database.read(session => listPayeeCompletions(session, 'ca'));

  expect(completions).toEqual(['Cable Depot', 'Lantern Café']);
});

test('offers recently used categories before the other ones of a direction', async () => {
  const books = await createTestBooks();
  const {sales, otherIncome} = books.categoryIds;
  await addTestTransaction(books, {direction: 'in', categoryId: sales});

  const categoryIds = await books.database.read(session => listCommonCategoryIds(session, 'in'));

  expect(categoryIds).toEqual([sales, otherIncome]);
});

test.each([
  ['CARD PAYMENT TO FUEL STOP 12', 'Fuel Stop 12', 'Fuel Stop'],
  ['SCREWFIX 1041 LEEDS', 'Screwfix Leeds', 'Screwfix'],
  ['PPCO LTD', 'Stationery', 'PPCO LTD'],
])('proposes rule text that occurs in %s', (payee, displayPayee, expectedText) => {
  expect(getRuleText({payee, displayPayee})).toBe(expectedText);
});
