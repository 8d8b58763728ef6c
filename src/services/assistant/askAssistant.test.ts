import fc from 'fast-check';
import {VAT_REGISTERED_BUSINESS} from '../../../dev/demo/businessSetups';
import {createFakeLocalModel} from '../../../dev/platform/fakeLocalModel';
import {addTestEntries, askTestQuestions} from '../../../dev/testing/testAssistant';
import {addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {issueTestDocument, payTestInvoice} from '../../../dev/testing/testInvoices';
import {getProfit} from '../ledger/ledgerTotals';
import {TAX_DISCLAIMER} from '../reports/taxDisclaimer';
import {saveAccount} from '../settings/accounts';
import {askAssistant} from './askAssistant';
import {
  EXAMPLE_PROMPTS,
  STANDARD_PROMPTS,
  listFollowUpPrompts,
  listStarterPrompts,
} from './suggestions';

let books;

beforeAll(async () => {
  books = await createTestBooks(VAT_REGISTERED_BUSINESS);
  await addTestEntries(books, [
    ['2026-03-20', -2400, 'SHELL LEEDS 4471', 'vehicle'],
    ['2027-01-12', -6000, 'SHELL LEEDS 4471', 'vehicle'],
    ['2027-02-03', -4800, 'SHELL YORK 0093', 'vehicle'],
    ['2027-02-08', -24000, 'Quayside Tyres', 'vehicle'],
    ['2027-02-01', -65000, 'Wharf Estates', 'rent'],
    ['2027-02-10', -30000, 'Smith Plumbing', 'contractors'],
    ['2027-02-11', -20000, 'Smith Roofing', 'contractors'],
    ['2027-02-14', -50000, 'Owner', 'drawings'],
    ['2027-02-20', 240000, 'Market stall', 'sales'],
    ['2027-01-04', 500000, 'Lender', 'loans'],
    ['2027-02-04', -25000, 'Lender', 'loans'],
    ['2027-01-15', -1200, 'O2', 'phone'],
    ['2027-02-15', -1200, 'O2', 'phone'],
    ['2027-03-15', -1800, 'O2', 'phone'],
  ]);
  const {id} = await issueTestDocument(books, {issueDate: '2027-01-05', dueDate: '2027-02-04'});
  await payTestInvoice(books, id, 3000, '2027-03-02');
  await issueTestDocument(books, {customerName: 'Mill Pond Dental'});
});

describe('a question', () => {
  test.each([
    ['What did I spend on fuel last month?', -24000],
    ['What did I spend on fuel last month including VAT?', -28800],
    ['How much did I spend at Shell in 2027?', -9000],
    ['How much did I spend at Quaysdie?', -20000],
    ['How much did I spend on petrol and diesel in February?', -24000],
    ['Spending in February excluding rent', -75000],
    ['How much has Brook Cafe paid me?', 3000],
    ['How much did I invoice in January?', 7196],
    ['What did the shop take last month?', 200000],
    ['What was paid in during February?', 200000],
    ['Who buys the most from us?', 200000],
    ['What was the largest payment a customer made in February?', 240000],
    ['What did my O2 subscription cost in February?', -1000],
    ['O2 direct debit total for February', -1000],
    ['Shell fees last month', -4000],
    ['O2 contract last month', -1000],
    ['Fuel in the last ten months of 2026', -2000],
    ['Fuel from January on', -29000],
    ['Payments in February from highest to lowest', -65000],
    ["What's still to be collected?", 11392],
    ['How much did I take out last month?', -50000],
    ['How much did I repay on loans?', -25000],
    ['What was my largest payment in February?', -65000],
    ['Top merchants', -65000],
    ['How many payments did I make to O2?', 3],
    ['Average rent per month last quarter', 0],
    ['What was my balance at the end of January?', 490400],
    ['Who owes me money?', 11392],
    ['Who is late?', 4196],
    ['Who do I still need to get paid by?', 11392],
    ['Most expensive purchase in February', -65000],
    ['How much was I owed at the end of February?', 7196],
    ['How much VAT did I collect in February?', 40000],
    ['How much VAT did I pay in February?', -5000],
    ["What's the most I've ever paid Shell?", -6000],
    ['Is Brook up to date with payments?', 4196],
    ['Sorry to bother you but I need the rent for February', -65000],
    ["I'm doing my paperwork. What was the rent in February?", -65000],
    ["I'm meeting my accountant tomorrow, what did I spend in January?", -6000],
  ])('"%s" gets %i', async (question, expectedValue) => {
    const {values} = await askTestQuestions(books, question);

    expect(values[0]).toBe(expectedValue);
  });

  test("gets the reports' profit", async () => {
    const range = {from: '2027-01-01', to: '2027-03-31'};
    const {profit} = await books.database.read(session => getProfit(session, 'accrual', range));

    const {values} = await askTestQuestions(books, 'Profit this quarter on the accrual basis');

    expect(values[0]).toBe(profit);
  });

  test('is answered with its period and basis', async () => {
    const {text} = await askTestQuestions(books, 'Rent last month');

    expect(text).toBe('You spent £650.00 on Rent in February 2027. Cash basis, net of VAT.');
  });

  test('about tax is answered with the disclaimer', async () => {
    const {text} = await askTestQuestions(books, 'VAT last month');

    expect(text).toContain(TAX_DISCLAIMER);
  });

  test('about a change is answered with its largest driver', async () => {
    const {text} = await askTestQuestions(books, 'Why was February more expensive for the van?');

    expect(text).toContain(
      '£190.00 more than in January 2027. The biggest causes were Quayside Tyres (up £200.00)',
    );
  });

  test.each(['Rent this February against last February', 'Rent last month vs a year ago'])(
    '"%s" compares the same month of two years',
    async question => {
      const {text} = await askTestQuestions(books, question);

      expect(text).toContain('February 2026');
    },
  );

  test('about "month on month" is answered by month', async () => {
    const {reply} = await askTestQuestions(books, 'Spending month on month for 2026');

    expect(reply.query.intent).toBe('trend');
  });

  test('about what we have "got in the bank" is answered with the balance', async () => {
    const {reply} = await askTestQuestions(books, 'What have we got in the bank?');

    expect(reply.query.intent).toBe('balance');
  });

  test('about subscriptions is answered with their price rises', async () => {
    const {text} = await askTestQuestions(books, 'What are my subscriptions?');

    expect(text).toContain('O2 went up from £12.00 to £18.00 on 15 Mar 2027');
  });

  test('about unusual spending finds the payment that is far above its category', async () => {
    const {text} = await askTestQuestions(books, 'Anything unusual?');

    expect(text).toContain('£240.00 to Quayside Tyres on 8 Feb 2027');
  });

  test('about one account leaves out the others', async () => {
    const otherBooks = await createTestBooks();
    const card = await saveAccount(otherBooks.database, {name: 'Amex', type: 'card'});
    await addTestTransaction(otherBooks, {amount: 700, accountId: card.id});
    await addTestTransaction(otherBooks, {amount: 5000});

    const {values} = await askTestQuestions(otherBooks, 'What did I spend on the credit card?');

    expect(values).toEqual([-700]);
  });
});

describe('a follow-up', () => {
  test.each([
    [['Fuel costs last month', 'and last year?'], -2000],
    [['What did I spend last month?', 'just fuel'], -24000],
    [['What did I spend last month?', 'and income?'], 200000],
    [['Fuel costs last month', 'what about the month before?'], -5000],
    [['Top merchants last month', 'just fuel'], -20000],
    [['Wharf Estates last month', 'What did I pay them in February?'], -65000],
    [['How much has Brook paid me?', 'What do they owe?'], 4196],
  ])('%j gets %i', async (questions, expectedValue) => {
    const {values} = await askTestQuestions(books, ...questions);

    expect(values[0]).toBe(expectedValue);
  });

  test('is not assumed for a complete question', async () => {
    const alone = await askTestQuestions(books, 'What did it cost in January?');

    const second = await askTestQuestions(books, 'Rent last month', 'What did it cost in January?');

    expect(second.values).toEqual(alone.values);
  });
});

describe('a question that is not understood', () => {
  test.each([
    ['How much did I spend at Tesco?', '“Tesco”'],
    ['How much did I spend at Costa?', '“Costa”'],
    ['How much did I spend on books?', '“books”'],
    ['What does Mill Café owe?', '“Mill Café”'],
    ['What did I spend last summer?', '“summer”'],
    ['Payments over 100 in February', '“over 100”'],
    ["I'm working on the loft, what did I spend in February?", '“loft”'],
    ["I'm selling the boat, what did it cost in February?", '“boat”'],
    ['How many employees do I have?', "won't guess"],
    ['Bank costs last month', '“Bank”'],
    ['What did I pay them last month?', "won't guess"],
    ['Sales to February', 'the period'],
    ['Sales and VAT last month', "won't guess"],
    ['How much did Brook tip?', '“tip”'],
    ['Chase Brook for me', 'never change'],
    ['How much did I spend in mid January?', '“mid”'],
    ['What is the value of my stock?', "won't guess"],
    ['How much is my van worth?', "won't guess"],
    ['What did I spend at the shop?', "won't guess"],
    ['Profit after tax', '“after tax”'],
    ['Spending in January and this year', 'the period'],
    ['Should I register for VAT?', 'advice'],
    ['Can I reclaim VAT on my van?', 'advice'],
    ['Delete the rent payment', 'never change'],
    ['rent '.repeat(100), 'too long'],
  ])('"%.40s" is declined with %s', async (question, expectedText) => {
    const {status, text} = await askTestQuestions(books, question);

    expect({status, text}).toEqual({
      status: 'unsupported',
      text: expect.stringContaining(expectedText),
    });
  });

  test('gets choices for an ambiguous name, which lead to the answer', async () => {
    const {reply} = await askTestQuestions(books, 'What did I pay Smith?');
    const roofing = reply.prompts.find(({label}) => label === 'Smith Roofing');

    const {values} = await askTestQuestions(books, roofing.question);

    expect(values).toEqual([-20000]);
  });
});

describe('the model', () => {
  function askWithScores(question, intentScores) {
    const localModel = Object.assign(createFakeLocalModel(), {intentScores});
    return askAssistant({database: books.database, localModel}, question);
  }

  test.each(['average', 'trend'])('chooses %s among the intents that fit', async intent => {
    const reply = await askWithScores('My monthly income', [{intent, confidence: 0.7}]);

    expect(reply.query.intent).toBe(intent);
  });

  test('cannot choose an intent that ignores part of the question', async () => {
    const reply = await askWithScores('Largest payment', [{intent: 'spending', confidence: 1}]);

    expect(reply.query.intent).toBe('largest');
  });

  test('declines what it takes for a request for advice', async () => {
    const reply = await askWithScores('Is my rent high?', [{intent: 'advice', confidence: 0.9}]);

    expect(reply.status).toBe('unsupported');
  });

  test('is not needed for any suggested question', async () => {
    const starters = await books.database.read(listStarterPrompts);
    const {reply} = await askTestQuestions(books, 'Fuel last month');
    const prompts = [
      ...starters,
      ...EXAMPLE_PROMPTS,
      ...STANDARD_PROMPTS,
      ...listFollowUpPrompts(reply.query),
    ];

    for (const {question} of prompts) {
      const {status} = await askTestQuestions(books, 'Fuel last month', question);

      expect({question, status}).toEqual({question, status: 'answered'});
    }
  });
});

test('any mixture of phrases is either declined or passes verification', async () => {
  const phrase = fc.constantFrom(
    ...`spend, income, profit, VAT, invoiced, fuel, loans, Shell, Brook, uncategorised, top, largest payment,
    smallest, average, per week, by month, by supplier, how many, why, compare, owed, late, balance, latest,
    unusual, recurring, breakdown, share, and, excluding rent, accrual, last month, this year, 2020,
    since January, before February, the month before`.split(/,\s+/),
  );
  const question = fc.array(phrase, {minLength: 1, maxLength: 4}).map(words => words.join(' '));

  await fc.assert(
    fc.asyncProperty(question, question, async (first, second) => {
      const {status} = await askTestQuestions(books, first, second);

      expect(status).not.toBe('unverified');
    }),
    {seed: 9, numRuns: 100},
  );
});
