const WORD_START = '▁';
export const SPECIAL_TOKENS = ['[PAD]', '[UNK]', '[CLS]', '[SEP]'];
export const SPECIAL_IDS = {padding: 0, unknown: 1, start: 2, end: 3};

const CHARACTERS = [...'abcdefghijklmnopqrstuvwxyz0123456789'];
const MIN_PIECE_LENGTH = 4;

/** Maps each token, in id order, to the words whose GloVe vectors describe it. */
export type TokenTable = Map<string, string[]>;

export function getWordToken(word: string): string {
  return WORD_START + word;
}

/**
 * Gives each of `words` a token. Each of `keywords` also gets tokens for its truncations
 * ("restaur") and for its place inside a longer word ("bestplumbing"). Each of `endings` gets
 * a token for the end of a coined or run-together name ("voltek", "mailhero").
 */
export function createTokenTable(
  words: Iterable<string>,
  keywords: Iterable<string>,
  endings: Iterable<string> = [],
): TokenTable {
  const table: TokenTable = new Map(
    [...SPECIAL_TOKENS, ...CHARACTERS, ...CHARACTERS.map(getWordToken)].map(token => [token, []]),
  );
  for (const word of [...words, ...keywords]) {
    table.set(getWordToken(word), word.length > 1 ? [word] : []);
  }
  for (const ending of endings) {
    table.set(ending, ending.length >= MIN_PIECE_LENGTH ? [ending] : []);
  }
  const wholeWordTokens = new Set(table.keys());
  for (const keyword of keywords) {
    if (keyword.length >= MIN_PIECE_LENGTH) {
      table.set(keyword, [keyword]);
    }
    for (let length = MIN_PIECE_LENGTH; length < keyword.length; length++) {
      const token = getWordToken(keyword.slice(0, length));
      if (!wholeWordTokens.has(token)) {
        table.set(token, [...(table.get(token) ?? []), keyword]);
      }
    }
  }
  return table;
}

/** Returns llama.cpp's WordPiece tokenizer for normalised text: the longest match comes first. */
export function createTokenizer(tokens: string[]): (text: string) => number[] {
  const idsByToken = new Map(tokens.map((token, id) => [token, id]));

  function tokenizeWord(word: string): number[] {
    const ids: number[] = [];
    let remainder = getWordToken(word);
    while (remainder !== '') {
      let length = remainder.length;
      while (length > 0 && !idsByToken.has(remainder.slice(0, length))) {
        length--;
      }
      const id = idsByToken.get(remainder.slice(0, length));
      if (id === undefined) {
        return [SPECIAL_IDS.unknown];
      }
      ids.push(id);
      remainder = remainder.slice(length);
    }
    return ids;
  }

  return text => text.split(' ').filter(Boolean).flatMap(tokenizeWord);
}
