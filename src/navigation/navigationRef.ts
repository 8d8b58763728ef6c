import {createNavigationContainerRef} from '@react-navigation/native';
import type {RootStackParamList} from './types';

/** Navigates from outside the screens, as an incoming file needs. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
