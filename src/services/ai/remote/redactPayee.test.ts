import fc from 'fast-check';
import {redactPayee} from './redactPayee';

test.each([
  ['CARD PAYMENT TO PAPER CO 42.50 REF 20418833', 'Paper Co'],
  ['ZORVANE TRADING £1,284.50 A/C 40318265', 'Zorvane Trading'],
  ['Zorvane GBP 99.00 sort code 20-41-88 account 40318265', 'Zorvane'],
  ['Zorvane GB29 NWBK 6016 1331 9268 19', 'Zorvane'],
  ['Zorvane DE89370400440532013000 EUR12,00', 'Zorvane'],
  ['Zorvane card XXXX XXXX 4417', 'Zorvane'],
  ['Zorvane jane@example.com', 'Zorvane'],
  ['40318265 284.50', ''],
])('reduces %p to %p', (payee, expected) => {
  expect(redactPayee(payee)).toBe(expected);
});

test('leaves no digit or currency sign in any text', () => {
  const fragment = fc.oneof(fc.string(), fc.constantFrom('£12.50', '٣٤', '１２', 'O2', ' '));
  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      expect(redactPayee(fragments.join(''))).not.toMatch(/[\p{N}\p{Sc}]/u);
    }),
    {seed: 1},
  );
});
