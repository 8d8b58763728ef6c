import AsyncStorage from '@react-native-async-storage/async-storage';
import {getCalendars, getLocales} from 'expo-localization';
import type {DevicePlatform} from '..';
import {systemClock} from '../clock';
import type {DeviceLocale} from '../locale';
import {createNativeAiCapabilities} from './aiCapabilities';
import {loadSvgChartSurface} from './charts';
import {nativeDeviceAuthentication} from './deviceAuthentication';
import {nativeDocumentPicker} from './documentPicker';
import {nativeFileStore} from './fileStore';
import {createNativeIncomingFiles} from './incomingFiles';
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
    charts: {loadSurface: loadSvgChartSurface},
    clock: systemClock,
    deviceAuthentication: nativeDeviceAuthentication,
    documentPicker: nativeDocumentPicker,
    files: nativeFileStore,
    incomingFiles: createNativeIncomingFiles(),
    locale: getDeviceLocale(),
    preferences: AsyncStorage,
    sqlite: nativeSqlite,
    // Metro evaluates a static import at start-up; these libraries wait for their first use.
    get camera() {
      return (require('./camera') as typeof import('./camera')).nativeCamera;
    },
    get contacts() {
      return (require('./contacts') as typeof import('./contacts')).nativeContacts;
    },
    get imageEditor() {
      return (require('./imageEditor') as typeof import('./imageEditor')).nativeImageEditor;
    },
    get imagePicker() {
      return (require('./imagePicker') as typeof import('./imagePicker')).nativeImagePicker;
    },
    get pdf() {
      return (require('./pdf') as typeof import('./pdf')).nativePdf;
    },
    get sharing() {
      return (require('./sharing') as typeof import('./sharing')).nativeSharing;
    },
    get textRecogniser() {
      return (require('./textRecogniser') as typeof import('./textRecogniser'))
        .nativeTextRecogniser;
    },
    get zipExtractor() {
      return (require('./zipExtractor') as typeof import('./zipExtractor')).nativeZipExtractor;
    },
  };
}
