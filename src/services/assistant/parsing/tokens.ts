import {PLACEHOLDERS} from '../intents';
import type {Cue} from './cues';
import type {PeriodMention} from './parsePeriod';
import type {Name} from './vocabulary';

export type Meaning =
  | {kind: 'cues'; cues: Cue[]}
  | {kind: 'period'; mention: PeriodMention}
  /** `names` has several members when the words fit several names. */
  | {kind: 'name'; names: Name[]; match: 'full' | 'partial' | 'synonym'}
  | {kind: 'number'; value: number}
  | {kind: 'daysLate'; minDaysLate: number}
  | {kind: 'neutral'}
  | {kind: 'unknown'};

/** One or more consecutive words of a question, with what they mean. */
export type Token = Meaning & {
  /** The words after spelling correction, in lower case. */
  key: string;
  /** The words as typed. */
  text: string;
};

export type NameToken = Extract<Token, {kind: 'name'}>;

export function hasCue(token: Token | undefined, ...cues: Cue[]): boolean {
  return token?.kind === 'cues' && cues.some(cue => token.cues.includes(cue));
}

export function collectCues(tokens: Token[]): Set<Cue> {
  return new Set(tokens.flatMap(token => (token.kind === 'cues' ? token.cues : [])));
}

/** Returns the question as the model is trained on it: periods and names become placeholders. */
export function formatModelText(tokens: Token[]): string {
  const words = tokens.map(token => {
    if (token.kind === 'name') {
      return PLACEHOLDERS[token.names[0]?.kind ?? 'party'];
    }
    return token.kind === 'period' ? PLACEHOLDERS.period : token.key;
  });
  return words.join(' ');
}
