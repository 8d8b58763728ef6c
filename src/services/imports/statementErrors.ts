export const MAX_FILE_BYTES = 50_000_000;
export const MAX_ROW_COUNT = 250_000;

export type UnreadableReason =
  | 'empty'
  | 'pdf'
  | 'spreadsheet'
  | 'image'
  | 'binary'
  | 'markup'
  | 'truncated'
  | 'tooLarge'
  | 'tooManyRows'
  | 'noTransactions';

export class UnreadableStatementError extends Error {
  constructor(readonly reason: UnreadableReason) {
    super(`The file is not a readable CSV, OFX or QIF statement, reason: ${reason}`);
  }
}

export class CurrencyMismatchError extends Error {
  constructor(
    /** An ISO 4217 code or a currency symbol. */
    readonly fileCurrency: string,
    readonly booksCurrency: string,
  ) {
    super(`fileCurrency ${fileCurrency} differs from booksCurrency ${booksCurrency}`);
  }
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new UnreadableStatementError('tooLarge');
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new UnreadableStatementError('tooManyRows');
  }
}
