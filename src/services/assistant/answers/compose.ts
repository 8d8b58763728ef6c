import type {DateRange} from '../../../utils/dates';
import type {Figure, TextPart} from '../answer';

type Insertion = string | Figure | TextPart[];

/** A template tag for sentences. An inserted string counts as the sentence's own words. */
export function compose(literals: TemplateStringsArray, ...insertions: Insertion[]): TextPart[] {
  return literals
    .flatMap((literal, index) => [literal, insertions[index] ?? ''])
    .flatMap((piece): TextPart[] => {
      if (typeof piece === 'string') {
        return piece === '' ? [] : [{kind: 'words', text: piece}];
      }
      return Array.isArray(piece) ? piece : [{kind: 'figure', figure: piece}];
    });
}

/** Marks `text` as a name from the books. */
export function citeName(text: string): TextPart[] {
  return [{kind: 'name', text}];
}

/** Becomes the period with its preposition: "in March 2027". */
export function citePeriod(range: Partial<DateRange>): TextPart[] {
  return [{kind: 'period', range}];
}

/** Joins phrases as "a, b and c". */
export function joinPhrases(phrases: TextPart[][]): TextPart[] {
  return phrases.flatMap((phrase, index) => {
    const separator = index === phrases.length - 1 ? ' and ' : ', ';
    return index === 0 ? phrase : compose`${separator}${phrase}`;
  });
}
