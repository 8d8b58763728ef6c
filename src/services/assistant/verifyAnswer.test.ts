import {addTestEntries, askTestQuestions} from '../../../dev/testing/testAssistant';
import {createTestBooks} from '../../../dev/testing/testBooks';
import {createVerifiedReply} from './askAssistant';

async function createAnswer(question) {
  const books = await createTestBooks();
  await addTestEntries(books, [
    ['2027-01-12', -6000, 'Shell', 'vehicle'],
    ['2027-02-03', -4800, 'Shell', 'vehicle'],
    ['2027-02-15', -1200, 'O2', 'phone'],
  ]);
  const {reply} = await askTestQuestions(books, question);
  const {query, answer} = JSON.parse(JSON.stringify(reply));
  return {books, answer, verify: () => createVerifiedReply(books.database, query, answer)};
}

function findCitation(answer, kind) {
  return answer.text.find(part => part.figure?.source.kind === kind).figure;
}

test('passes an answer whose only other number is in the name of its payee', async () => {
  const {verify} = await createAnswer('What did I pay O2?');

  expect(await verify()).toMatchObject({status: 'answered'});
});

test('suppresses an answer with a corrupt figure in its text', async () => {
  const {answer, verify} = await createAnswer('Fuel last month');

  findCitation(answer, 'postings').value += 1;

  expect(await verify()).toEqual({status: 'unverified'});
});

test('suppresses an answer with a corrupt row', async () => {
  const {answer, verify} = await createAnswer('Top categories');

  answer.figures[1].value += 1;

  expect(await verify()).toEqual({status: 'unverified'});
});

test('suppresses an answer with a corrupt difference', async () => {
  const {answer, verify} = await createAnswer('Compare fuel in January and February');

  findCitation(answer, 'difference').value += 1;

  expect(await verify()).toEqual({status: 'unverified'});
});

test('suppresses an answer with a corrupt bar in its chart', async () => {
  const {answer, verify} = await createAnswer('Spending by month');

  answer.chart.figures[0].value += 1;

  expect(await verify()).toEqual({status: 'unverified'});
});

test.each([
  {kind: 'words', text: ' That is 12% more.'},
  {kind: 'words', text: ' That is three payments.'},
  {kind: 'name', text: '£99.00'},
])('suppresses an answer with the uncited number in %j', async part => {
  const {answer, verify} = await createAnswer('Fuel last month');

  answer.text.push(part);

  expect(await verify()).toEqual({status: 'unverified'});
});

test('suppresses an answer whose entries have changed since', async () => {
  const {books, verify} = await createAnswer('Fuel last month');

  await addTestEntries(books, [['2027-02-20', -100, 'Shell', 'vehicle']]);

  expect(await verify()).toEqual({status: 'unverified'});
});
