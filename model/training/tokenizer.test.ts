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

test('splits a coined name before its ending', () => {
  const coinedTokens = [...createTokenTable(['vol'], [], ['tek']).keys()];

  expect(createTokenizer(coinedTokens)('voltek').map(id => coinedTokens[id])).toEqual([
    '▁vol',
    'tek',
  ]);
});
