import {Buffer} from 'buffer';
import type JSZip from 'jszip';

/** Loads JSZip on first use. It accepts stream inputs only when a global Buffer exists as it loads. */
export function loadJsZip(): typeof JSZip {
  globalThis.Buffer ??= Buffer;
  return require('jszip');
}
