import {cpSync} from 'node:fs';
import {basename} from 'node:path';
import {AI_PUBLIC_FILES} from '../platform/browser/aiPublicFiles';
import {RECEIPT_PUBLIC_FILES} from '../platform/browser/receiptPublicFiles';

const FONT_PATHS = [
  ...['400Regular', '500Medium', '600SemiBold', '700Bold'].map(
    style => `node_modules/@expo-google-fonts/inter/${style}/Inter_${style}.ttf`,
  ),
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
];

/** Each key is a path below dev/public, and its value the file to copy there. */
const PUBLIC_FILES: Record<string, string> = {
  'sql-wasm.wasm': 'node_modules/sql.js/dist/sql-wasm.wasm',
  ...Object.fromEntries(FONT_PATHS.map(path => [`fonts/${basename(path)}`, path])),
  ...AI_PUBLIC_FILES,
  ...RECEIPT_PUBLIC_FILES,
};

/** Copies the WebAssembly, fonts and data that the preview serves into dev/public. */
export function copyPublicFiles(): void {
  for (const [publicPath, sourcePath] of Object.entries(PUBLIC_FILES)) {
    cpSync(sourcePath, `dev/public/${publicPath}`, {recursive: true});
  }
}
