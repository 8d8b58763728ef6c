import type {Feature} from '../../navigation/feature';
import type {Rule} from '../../types';

export type CategorisationRoutes = {
  Rules: undefined;
  RuleEditor: {
    ruleId?: number;
    draft?: Partial<Pick<Rule, 'field' | 'op' | 'value' | 'categoryId'>>;
  };
};

export const categorisationFeature: Feature<CategorisationRoutes> = {
  screens: {
    Rules: () => require('./RulesScreen').RulesScreen,
    RuleEditor: () => require('./RuleEditorScreen').RuleEditorScreen,
  },
};
