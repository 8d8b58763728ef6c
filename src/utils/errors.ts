/** How SQLite, iOS, Android and browsers report that storage is full. */
const STORAGE_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space|quota/i;

/** Returns the error at the end of a chain of `cause` properties, as text. */
export function getRootCauseMessage(error: unknown): string {
  const {cause, message} = Object(error) as Partial<Error>;
  return cause ? getRootCauseMessage(cause) : (message ?? String(error));
}

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(getRootCauseMessage(error));
}
