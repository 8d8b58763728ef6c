import {countries, TCountryCode} from 'countries-list';
import {createElement} from 'react';
import {View} from 'react-native';
import type {DevicePlatform} from '../../../src/platform';
import type {ChartSurface} from '../../../src/platform/charts';
import {systemClock} from '../../../src/platform/clock';
import {PickedFile, copyToPickedFile} from '../../../src/platform/documentPicker';
import type {FileStore} from '../../../src/platform/files';
import type {IncomingFiles} from '../../../src/platform/incomingFiles';
import type {DeviceLocale} from '../../../src/platform/locale';
import type {Preferences} from '../../../src/platform/preferences';
import type {SharedFile} from '../../../src/platform/sharing';
import {DEMO_CONTACTS} from '../../demo/demoContacts';
import {createJsZipExtractor} from '../jsZipExtractor';
import {createBrowserAiCapabilities} from './aiCapabilities';
import {chooseFile} from './chooseFile';
import {createBrowserFileStore} from './fileStore';
import {createBrowserPdf} from './pdf';
import {createBrowserReceiptCapabilities} from './receiptCapabilities';
import {createBrowserSqlite} from './sqlite';

function getBrowserLocale(): DeviceLocale {
  const {baseName, region = null} = new Intl.Locale(navigator.language.replace(/@.*/, ''));
  const currency = countries[region as TCountryCode]?.currency[0] ?? null;
  return {languageTag: baseName, country: region, currency, firstWeekday: region === 'US' ? 0 : 1};
}

function createPreferences(storeName: string): Preferences {
  return {
    getItem: async key => localStorage.getItem(`${storeName}/${key}`),
    setItem: async (key, value) => localStorage.setItem(`${storeName}/${key}`, value),
    removeItem: async key => localStorage.removeItem(`${storeName}/${key}`),
  };
}

function loadChartSurface(): ChartSurface {
  return {
    Surface: props => createElement(View, props),
    renderer: require('echarts/renderers').SVGRenderer,
  };
}

function receiveFile(files: FileStore, file: File): Promise<PickedFile> {
  return copyToPickedFile(files, URL.createObjectURL(file), file.name);
}

/** Dropping a file on the page stands in for opening it from another app. */
function createDroppedFiles(files: FileStore): IncomingFiles {
  return {
    subscribe(onFile, onError) {
      document.ondragover = event => event.preventDefault();
      document.ondrop = event => {
        event.preventDefault();
        const file = event.dataTransfer?.files[0];
        return file && receiveFile(files, file).then(onFile, onError);
      };
      return () => (document.ondrop = null);
    },
  };
}

function downloadFile(files: FileStore, {path, mimeType}: SharedFile): void {
  const name = path.replace(/^.*\//, '');
  const download = mimeType === 'application/pdf' ? `${name}.html` : name;
  Object.assign(document.createElement('a'), {href: files.getUri(path), download}).click();
}

/** Creates the preview's stand-ins. Books with different `storeName`s are independent. */
export async function createBrowserPlatform(storeName: string): Promise<DevicePlatform> {
  const files = await createBrowserFileStore(storeName);
  return {
    ...createBrowserAiCapabilities(),
    ...createBrowserReceiptCapabilities(files),
    charts: {loadSurface: loadChartSurface},
    clock: systemClock,
    contacts: {listContacts: async () => DEMO_CONTACTS},
    deviceAuthentication: {
      isAvailable: async () => true,
      // eslint-disable-next-line no-alert -- The browser's dialog stands in for the phone's prompt.
      authenticate: async promptMessage => window.confirm(promptMessage),
      setContentHidden: async () => {},
    },
    documentPicker: {
      async pickFile() {
        const file = await chooseFile();
        return file && receiveFile(files, file);
      },
    },
    files,
    incomingFiles: createDroppedFiles(files),
    locale: getBrowserLocale(),
    pdf: createBrowserPdf(files),
    preferences: createPreferences(storeName),
    sharing: {
      async shareFile(file) {
        downloadFile(files, file);
        return 'shared';
      },
      async composeMail({attachment}) {
        downloadFile(files, attachment);
        return 'opened';
      },
    },
    sqlite: await createBrowserSqlite(files),
    zipExtractor: createJsZipExtractor(files),
  };
}
