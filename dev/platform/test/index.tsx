import {Text} from 'react-native';
import type {DevicePlatform} from '../../../src/platform';
import type {PickedFile} from '../../../src/platform/documentPicker';
import {CACHE_DIRECTORY} from '../../../src/platform/files';
import {loadSvgChartSurface} from '../../../src/platform/native/charts';
import type {MailDraft, SharedFile} from '../../../src/platform/sharing';
import {DEMO_CONTACTS} from '../../demo/demoContacts';
import type {TestStorage} from '../../testing/testBooks';
import {createJsZipExtractor} from '../jsZipExtractor';
import {TestAiCapabilities, createTestAiCapabilities} from './aiCapabilities';
import {TestReceiptCapabilities, createTestReceiptCapabilities} from './receiptCapabilities';

interface TestControls {
  sharedFiles: SharedFile[];
  mailDrafts: MailDraft[];
  /** Sets the file that the document picker returns next. */
  setPickedFile(name: string, content: string | Uint8Array): Promise<void>;
  /** Delivers a file as if another app had opened it in this one. */
  sendIncomingFile(name: string, content: string | Uint8Array): Promise<void>;
}

export type TestPlatform = DevicePlatform &
  TestAiCapabilities &
  TestReceiptCapabilities &
  TestControls;

/** Creates stand-ins that record what the app asks of the device. A "PDF" holds its HTML. */
export function createTestPlatform({files, sqlite, clock}: TestStorage): TestPlatform {
  const sharedFiles: SharedFile[] = [];
  const mailDrafts: MailDraft[] = [];
  const preferences = new Map<string, string>();
  const incomingListeners = new Set<(file: PickedFile) => void>();
  let pickedFile: PickedFile | null = null;
  let fileCount = 0;

  async function writePickedFile(name: string, content: string | Uint8Array): Promise<PickedFile> {
    const path = `${CACHE_DIRECTORY}/picked/${fileCount++}`;
    await files.write(path, content);
    return {name, path, size: await files.getSize(path)};
  }

  return {
    ...createTestAiCapabilities(),
    ...createTestReceiptCapabilities(files),
    charts: {loadSurface: loadSvgChartSurface},
    clock,
    contacts: {listContacts: async () => DEMO_CONTACTS},
    deviceAuthentication: {
      isAvailable: async () => true,
      authenticate: async () => true,
      setContentHidden: async () => {},
    },
    documentPicker: {pickFile: async () => pickedFile},
    files,
    incomingFiles: {
      subscribe(onFile) {
        incomingListeners.add(onFile);
        return () => incomingListeners.delete(onFile);
      },
    },
    locale: {languageTag: 'en-GB', country: 'GB', currency: 'GBP', firstWeekday: 1},
    pdf: {
      renderPdf: (html, _paperSize, path) => files.write(path, html),
      Viewer: ({path}) => <Text>PDF at {path}</Text>,
    },
    preferences: {
      getItem: async key => preferences.get(key) ?? null,
      async setItem(key, value) {
        preferences.set(key, value);
      },
      async removeItem(key) {
        preferences.delete(key);
      },
    },
    sharing: {
      async shareFile(file) {
        sharedFiles.push(file);
        return 'shared';
      },
      async composeMail(draft) {
        mailDrafts.push(draft);
        return 'opened';
      },
    },
    sqlite,
    zipExtractor: createJsZipExtractor(files),
    sharedFiles,
    mailDrafts,
    async setPickedFile(name, content) {
      pickedFile = await writePickedFile(name, content);
    },
    async sendIncomingFile(name, content) {
      const file = await writePickedFile(name, content);
      incomingListeners.forEach(listener => listener(file));
    },
  };
}
