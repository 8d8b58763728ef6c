const NON_ASCII = /[^ -~]/;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns `text` in lower case without accents, for comparison and search. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) {
    return text.toLowerCase();
  }
  // Decomposition comes first because it can produce capitals, such as "TM" from "™".
  const lowerCase = text.normalize('NFKD').toLowerCase();
  return lowerCase.replace(COMBINING_MARKS, '').replaceAll('ß', 'ss').normalize();
}

/** Returns a count with its noun: "1 transaction", "1,200 transactions". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** Returns the upper-case first letters of the first two words of `name`. */
export function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? [];
  return words
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

/** Returns `name` as one path segment that is valid on iOS, Android and Windows. */
export function sanitiseFileName(name: string): string {
  const characters = [...name.replace(/[^\p{L}\p{M}\p{N} _.()-]+/gu, '-').replace(/^[. -]+/, '')];
  return (
    characters
      .slice(0, 60)
      .join('')
      .replace(/[. ]+$/, '')
      .replace(WINDOWS_DEVICE_NAME, '$1_') || 'file'
  );
}
