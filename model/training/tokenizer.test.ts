import {createTokenTable, createTokenizer} from './tokenizer';

const tokens = [...createTokenTable(['best', 'bestow'], ['plumbing']).keys()];
const tokenize = createTokenizer(tokens);

test.each([
  ['bestow', ['▁bestow']],
  ['best plumbin', ['▁best', '▁plumbin']],
  ['bestplumbing', ['▁best', 'plumbing']],
  ['xy', ['▁x', 'y']],
  ['bestø', ['[UNK]']],
])('splits %p into %p', (text, expected) => {
  expect(tokenize(text).map(id => tokens[id])).toEqual(expected);
});
