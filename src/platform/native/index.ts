import AsyncStorage from '@react-native-async-storage/async-storage';
import {getCalendars, getLocales} from 'expo-localization';
import {getUncompressedSize, unzip} from 'react-native-zip-archive';
import type {DevicePlatform} from '..';
import {systemClock} from '../clock';
import type {DeviceLocale} from '../locale';
import {createNativeAiCapabilities} from './aiCapabilities';
import {loadSvgChartSurface} from './charts';
import {nativeContacts} from './contacts';
import {nativeDeviceAuthentication} from './deviceAuthentication';
import {nativeDocumentPicker} from './documentPicker';
import {getAbsolutePath, nativeFileStore} from './fileStore';
import {createNativeIncomingFiles} from './incomingFiles';
import {nativePdf} from './pdf';
import {createNativeReceiptCapabilities} from './receiptCapabilities';
import {nativeSharing} from './sharing';
import {nativeSqlite} from './sqlite';

/** expo-localization numbers the weekdays from 1 for Sunday. */
const EXPO_MONDAY = 2;

function getDeviceLocale(): DeviceLocale {
  const [{languageTag, languageCode, regionCode, currencyCode}] = getLocales();
  const [{firstWeekday}] = getCalendars();
  return {
    // The phone's region sets the notation of dates and amounts, whatever the language's own region.
    languageTag: languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag,
    country: regionCode,
    currency: currencyCode,
    firstWeekday: (firstWeekday ?? EXPO_MONDAY) - 1,
  };
}

export function createNativePlatform(): DevicePlatform {
  return {
    ...createNativeAiCapabilities(),
    ...createNativeReceiptCapabilities(),
    charts: {loadSurface: loadSvgChartSurface},
    clock: systemClock,
    contacts: nativeContacts,
    deviceAuthentication: nativeDeviceAuthentication,
    documentPicker: nativeDocumentPicker,
    files: nativeFileStore,
    incomingFiles: createNativeIncomingFiles(),
    locale: getDeviceLocale(),
    pdf: nativePdf,
    preferences: AsyncStorage,
    sharing: nativeSharing,
    sqlite: nativeSqlite,
    zipExtractor: {
      getExtractedSize: archivePath => getUncompressedSize(getAbsolutePath(archivePath)),
      async extract(archivePath, outputDirectory) {
        await unzip(getAbsolutePath(archivePath), getAbsolutePath(outputDirectory));
      },
    },
  };
}
