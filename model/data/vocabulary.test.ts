import {DEFAULT_CATEGORIES} from '../../src/services/setup/defaultCategories';
import {createBusinessGroups} from './businessGroups';
import {parseSections, readKinds} from './vocabulary';

const kinds = readKinds();
const AMBIGUOUS_WORDS = {vocabulary: new Set(['shell']), openData: new Set<string>()};

function createKind(name: string, names: string[], openNames: string[] = []) {
  return {...kinds.find(kind => kind.name === name), names, openNames};
}

test('parses a list that continues on indented lines', () => {
  expect(parseSections('# hotel\nweight: 5\nwords: inn,\n  guest house\n')).toEqual([
    {title: 'hotel', fields: {weight: ['5'], words: ['inn', 'guest house']}},
  ]);
});

test('has a kind for every default category', () => {
  expect(new Set(kinds.map(kind => kind.categoryKey))).toEqual(
    new Set(DEFAULT_CATEGORIES.map(({key}) => key)),
  );
});

test('marks a name that is a common word as ambiguous', () => {
  const groups = createBusinessGroups(
    [createKind('fuel', ['Shell', 'Petro-Canada'])],
    AMBIGUOUS_WORDS,
  );

  expect(groups).toMatchObject([{names: 'petrocanada', ambiguousNames: 'shell'}]);
});

test('prefers the vocabulary to the open data', () => {
  const groups = createBusinessGroups(
    [createKind('fuel', [], ['Zorvanes']), createKind('hotel', ['Zorvanes'])],
    AMBIGUOUS_WORDS,
  );

  expect(groups).toMatchObject([{kind: 'hotel', names: 'zorvanes'}]);
});

test('leaves out a name that is in two categories', () => {
  expect(
    createBusinessGroups(
      [createKind('fuel', ['Zorvanes']), createKind('hotel', ['Zorvanes'])],
      AMBIGUOUS_WORDS,
    ),
  ).toEqual([]);
});
