import type {ReactElement} from 'react';

declare module 'react-native-swipe-list-view' {
  // The library's types predate React 18, which stopped giving every component `children`.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  interface IPropsSwipeRow<T> {
    children: [hidden: ReactElement, visible: ReactElement];
  }
}
