import {z} from 'zod';
import {foldText} from '../../utils/text';

export const MAX_NAME_LENGTH = 80;

export class DuplicateValueError extends Error {
  constructor(
    readonly field: string,
    value: string,
  ) {
    super(`${field} must be unique, received ${value}`);
  }
}

/** Returns the schema of a required name. `emptyMessage` is shown beside an empty field. */
export function createNameSchema(emptyMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);
}

/** Throws when another of `rows` has the `field` of `candidate`, ignoring case and accents. */
export function assertUnique<Field extends string>(
  rows: Map<number, Record<Field, string> & {id: number}>,
  candidate: Record<Field, string> & {id?: number},
  field: Field,
): void {
  const value = foldText(candidate[field]);
  if ([...rows.values()].some(row => row.id !== candidate.id && foldText(row[field]) === value)) {
    throw new DuplicateValueError(field, candidate[field]);
  }
}
