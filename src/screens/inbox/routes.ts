import type {Feature} from '../../navigation/feature';
import {InboxBadge} from './InboxBadge';

export type InboxRoutes = {
  /** Reviews the inbox, starting at the item with `itemKey` or else the first. */
  ReviewResolver: {itemKey?: string};
  AutomaticallySorted: undefined;
};

export const inboxFeature: Feature<InboxRoutes> = {
  screens: {
    ReviewResolver: () => require('./ReviewResolverScreen').ReviewResolverScreen,
    AutomaticallySorted: () => require('./AutomaticallySortedScreen').AutomaticallySortedScreen,
  },
  tab: {
    name: 'Inbox',
    icon: 'inbox-outline',
    activeIcon: 'inbox',
    getComponent: () => require('./InboxScreen').InboxScreen,
    Badge: InboxBadge,
  },
};
