import type {Feature} from '../../navigation/feature';

export const assistantFeature: Feature<object> = {
  screens: {},
  tab: {
    name: 'Assistant',
    icon: 'message-text-outline',
    activeIcon: 'message-text',
    getComponent: () => require('./AssistantScreen').AssistantScreen,
  },
};
