// The inputs of a random action. The pools of values are small, so that records often resemble
// each other and the features meet.
import type {Database} from '../../../src/database/database';
import {listActive} from '../../../src/services/settings/referenceData';
import type {Category} from '../../../src/types';
import {IsoDate, addDays} from '../../../src/utils/dates';
import type {CheckBooks} from '../../checks/createCheckBooks';
import type {Random} from '../../demo/random';
import type {BooksState} from './booksState';

export const AMOUNTS = [1200, 1200, 7196, 3333, 10_000];
export const PAYEES = ['Paper Co', 'Paper Co', 'Fuel Stop', 'Brook Café', 'Transfer'];

/** What the user holds outside the books. */
export interface World {
  books: CheckBooks;
  /** The Undo buttons of the latest toasts, oldest first. */
  undoCallbacks: (() => Promise<unknown>)[];
  backup: {content: Buffer; dump: object} | null;
}

export interface ActionContext {
  world: World;
  database: Database;
  state: BooksState;
  random: Random;
}

export interface RandomAction {
  /** How often it is chosen, relative to the other actions. */
  weight: number;
  /** Unless set, the action must leave every account's balance as it was. */
  movesMoney?: boolean;
  /** Unless set, the action must keep every transaction that the user typed or imported. */
  removesTransactions?: boolean;
  /** A restore replaces the books, so nothing is compared with the earlier state. */
  replacesBooks?: boolean;
  run(context: ActionContext): Promise<unknown>;
}

/** The books hold nothing that the action could apply to. It is thrown before any write. */
export class NoCandidateError extends Error {}

export function pickCandidate<T>({random}: ActionContext, candidates: readonly T[]): T {
  if (candidates.length === 0) {
    throw new NoCandidateError();
  }
  return random.pickItem(candidates);
}

export function pickBoolean({random}: ActionContext): boolean {
  return random.pickItem([true, false]);
}

/** Picks one of `values`, or null. */
export function pickOptional<T>({random}: ActionContext, values: readonly T[]): T | null {
  return values[random.nextInteger(0, values.length)] ?? null;
}

export function pickDate({random, state}: ActionContext): IsoDate {
  return addDays(state.today, -random.pickItem([0, 0, 1, 2, 5, 9]));
}

export function pickAccountId(context: ActionContext): number {
  return pickCandidate(context, listActive(context.state.reference.accounts)).id;
}

export function pickCategory(context: ActionContext): Category {
  const keys = [null, 'sales', 'office', 'transfer', 'taxPayments'];
  const categories = listActive(context.state.reference.categories);
  return pickCandidate(
    context,
    categories.filter(category => keys.includes(category.key)),
  );
}

export function pickTaxCodeId(context: ActionContext): number | null {
  return pickOptional(context, listActive(context.state.reference.taxCodes))?.id ?? null;
}

/** Picks one of the latest transactions, so that consecutive actions meet in the same records. */
export function pickRecord(context: ActionContext): BooksState['records'][number] {
  return pickCandidate(context, context.state.records.slice(-6));
}

export function offerUndo({world}: ActionContext, undo: () => Promise<unknown>): void {
  world.undoCallbacks = [...world.undoCallbacks.slice(-2), undo];
}
