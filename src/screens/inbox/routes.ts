import type {Feature} from '../../navigation/feature';

export type InboxRoutes = {
  AutomaticallySorted: undefined;
};

export const inboxFeature: Feature<InboxRoutes> = {
  screens: {},
  tab: {
    name: 'Inbox',
    icon: 'inbox-outline',
    activeIcon: 'inbox',
    getComponent: () => require('./InboxScreen').InboxScreen,
  },
};
