import {screen} from '@testing-library/react-native';
import {enterText, pressButton, pressTab, renderApp} from '../dev/testing/renderApp';
import {addTestEntries} from '../dev/testing/testAssistant';
import {createTestBooks} from '../dev/testing/testBooks';
import {assistantMessages} from '../src/database/schema';

async function createBooks() {
  const books = await createTestBooks();
  await addTestEntries(books, [
    ['2027-01-12', -6000, 'Shell', 'vehicle'],
    ['2027-02-08', -24000, 'Quayside Tyres', 'vehicle'],
    ['2027-02-10', -3000, 'Smith Plumbing', 'contractors'],
    ['2027-02-11', -2000, 'Smith Roofing', 'contractors'],
  ]);
  return books;
}

async function openAssistant(books) {
  await renderApp(books);
  await pressTab('Assistant');
}

async function askQuestion(question) {
  await enterText('Question', question);
  await pressButton('Send');
}

test('a first question from the books is answered, and its figure opens the entries', async () => {
  await openAssistant(await createBooks());

  await pressButton('What did I spend on Vehicle last month?');
  await pressButton('Vehicle, February 2027 · 1 entry, £240.00');

  expect(await screen.findByText('Quayside Tyres')).toBeTruthy();
});

test('choosing one of an ambiguous name answers the question', async () => {
  await openAssistant(await createBooks());

  await askQuestion('What did I pay Smith?');
  await pressButton('Smith Roofing');

  expect(await screen.findByText(/You spent £20.00 with Smith Roofing/)).toBeTruthy();
});

test('a follow-up keeps its context after a restart', async () => {
  const books = await createBooks();
  await openAssistant(books);
  await askQuestion('Fuel last month');
  await screen.findByText('Checked against your books');
  screen.unmount();

  await openAssistant(books);
  await askQuestion('and January?');

  expect(await screen.findByText(/You spent £60.00 on Vehicle in January 2027/)).toBeTruthy();
});

test('clearing the conversation returns to the first questions', async () => {
  const books = await createBooks();
  await books.database.write(async ({db, now}) => {
    await db
      .insert(assistantMessages)
      .values({question: 'Profit?', reply: {status: 'unverified'}, createdAt: now});
  });
  await openAssistant(books);
  await screen.findByText("Couldn't verify this answer");

  await pressButton('Clear conversation');
  await pressButton('Clear');

  expect(await screen.findByRole('heading', {name: 'Ask about your books'})).toBeTruthy();
});
