// react-native-nitro-sqlite accepts two mistakes silently. The stand-ins throw on them instead.
import type {SqlResult} from '../../src/platform/sqlite';

/** On the phone, only the first statement of a string runs. */
export function assertSingleStatement(statement: string): void {
  if (/;\s*\S/.test(statement) && !/^create trigger/i.test(statement)) {
    throw new Error(`statement must hold one SQL statement, received: ${statement}`);
  }
}

/** On the phone, two selected columns of one name collapse into one. */
export function createColumnMetadata(columnNames: string[]): SqlResult['metadata'] {
  if (new Set(columnNames).size !== columnNames.length) {
    throw new Error(
      `Selected columns must have distinct names, received ${columnNames.join(', ')}`,
    );
  }
  return Object.fromEntries(columnNames.map((name, index) => [name, {index}]));
}
