import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {detect} from 'chardet';
import type {StatementFormat} from '../statement';
import {UnreadableReason, UnreadableStatementError, assertFileSize} from '../statementErrors';

const SAMPLE_LEAD_BYTES = 1024;
const SAMPLE_BYTES = 4096;
const HEAD_LENGTH = 4096;

/** The leading bytes, read as Latin-1, of files that users mistake for a statement export. */
const SIGNATURES: [UnreadableReason, string[]][] = [
  ['pdf', ['%PDF']],
  ['spreadsheet', ['PK\x03\x04', '\xd0\xcf\x11\xe0']],
  ['image', ['\x89PNG', '\xff\xd8\xff', 'GIF8', 'RIFF', 'II*\0', 'MM\0*']],
];
const HEIF_SIGNATURE = /^.{4}ftyp/s;
const MAX_NUL_COUNT = 8;

function assertNoBinarySignature(bytes: Uint8Array): void {
  const head = String.fromCharCode(...bytes.subarray(0, 8));
  const match = SIGNATURES.find(([, prefixes]) => prefixes.some(prefix => head.startsWith(prefix)));
  if (match || HEIF_SIGNATURE.test(head)) {
    throw new UnreadableStatementError(match?.[0] ?? 'image');
  }
}

function findFirstNonAsciiIndex(bytes: Uint8Array): number {
  // A plain loop is several times faster than findIndex without a JIT.
  for (let index = 0, {length} = bytes; index < length; index++) {
    if ((bytes[index] as number) > 0x7f) {
      return index;
    }
  }
  return -1;
}

function decodeText(bytes: Uint8Array): string {
  const nonAsciiIndex = findFirstNonAsciiIndex(bytes);
  const sampleStart = Math.max(0, nonAsciiIndex - SAMPLE_LEAD_BYTES);
  const sample = bytes.subarray(sampleStart, nonAsciiIndex === -1 ? 0 : sampleStart + SAMPLE_BYTES);
  try {
    return legacyHookDecode(bytes, detect(sample) ?? undefined);
  } catch {
    throw new UnreadableStatementError('binary');
  }
}

function detectFormat(head: string): StatementFormat {
  if (/<OFX[\s>]|^\s*OFXHEADER/i.test(head)) {
    return 'ofx';
  }
  if (/^\s*!(type|account|option)\b/im.test(head) || /^D ?\d.*\n(.*\n){1,12}\^/.test(head)) {
    return 'qif';
  }
  if (/^\s*(<[?!a-z]|\{\s*"|\[\s*\{)/i.test(head)) {
    throw new UnreadableStatementError('markup');
  }
  return 'csv';
}

/** Returns the file's text, with "\n" line ends, and the format that its content shows. */
export function decodeStatement(bytes: Uint8Array): {format: StatementFormat; text: string} {
  assertFileSize(bytes.length);
  assertNoBinarySignature(bytes);
  const text = decodeText(bytes)
    .replace(/^\uFEFF+/, '')
    .replace(/\r\r\n|\r\n?/g, '\n');
  if (!/\S/.test(text)) {
    throw new UnreadableStatementError('empty');
  }
  const head = text.slice(0, HEAD_LENGTH);
  if (head.split('\0').length > MAX_NUL_COUNT) {
    throw new UnreadableStatementError('binary');
  }
  return {format: detectFormat(head), text: text.replaceAll('\0', '')};
}
