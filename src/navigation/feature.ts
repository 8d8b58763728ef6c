import type {ComponentType} from 'react';
import type {IconName} from '../components/Icon';
import type {RootStackParamList, ScreenProps, TabParamList} from './types';

export interface TabDefinition {
  name: keyof TabParamList;
  icon: IconName;
  activeIcon: IconName;
  getComponent: () => ComponentType;
  /** Drawn over the tab's icon. */
  Badge?: ComponentType;
}

/**
 * What one directory of `src/screens` adds to the app. Screens are given as functions that require
 * their module, so that each is evaluated when it is first opened.
 */
export interface Feature<Routes> {
  screens: {
    [Name in keyof Routes & keyof RootStackParamList]?: () => ComponentType<ScreenProps<Name>>;
  };
  tab?: TabDefinition;
  /** Mounted for as long as the books are open and set up. */
  BackgroundTask?: ComponentType;
}
