import type {DateRange} from '../../utils/dates';
import type {PostingFilter} from '../ledger/postingFilter';
import type {Prompt, Query} from './query';

export interface PostingsSource {
  kind: 'postings';
  filter: PostingFilter;
  /** -1 shows credits as positive. */
  sign: 1 | -1;
}

/** How a figure is computed, in enough detail for the verifier to compute it again. */
export type Source =
  | PostingsSource
  /** Counts the entries in the direction of `sign`, or in both when it is null. */
  | {kind: 'entryCount'; filter: PostingFilter; sign: 1 | -1 | null}
  | {kind: 'openInvoices' | 'openInvoiceCount'; asOf: string; invoiceIds: number[]}
  | {kind: 'total'; operands: Figure[]}
  | {kind: 'difference' | 'percentage'; operands: [Figure, Figure]}
  | {kind: 'average'; operands: [Figure]; divisor: number; unit: string};

export interface Figure {
  label: string;
  range: Partial<DateRange>;
  /** Minor units, apart from a count or a percentage. */
  value: number;
  source: Source;
  /** The number of entries that the verifier summed. */
  entryCount?: number;
}

/** Only a figure, a period or a name from the books can put a number into a sentence. */
export type TextPart =
  | {kind: 'words'; text: string}
  | {kind: 'name'; text: string}
  | {kind: 'period'; range: Partial<DateRange>}
  | {kind: 'figure'; figure: Figure};

export interface Answer {
  text: TextPart[];
  /** The rows under the text. */
  figures: Figure[];
  /** Drawn as bars: one for each month, or one under each row of a ranking. */
  chart?: {kind: 'months' | 'shares'; figures: Figure[]};
  /** Sentences that qualify the figures, such as their basis. */
  notes: TextPart[][];
}

export type Reply =
  | {status: 'answered'; query: Query; answer: Answer}
  | {status: 'unsupported'; text: string; prompts: Prompt[]}
  | {status: 'unverified'};

export const UNVERIFIED_TEXT = "Couldn't verify this answer";

/** Lists each figure that an answer states, once, those of its text first. */
export function listCitedFigures({text, figures}: Answer): Figure[] {
  const textFigures = text.flatMap(part => (part.kind === 'figure' ? [part.figure] : []));
  const figuresByKey = new Map(
    [...textFigures, ...figures].map(figure => [
      figure.label + JSON.stringify(figure.source),
      figure,
    ]),
  );
  return [...figuresByKey.values()];
}
