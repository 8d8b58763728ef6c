import type {Feature} from '../../navigation/feature';
import type {BusinessDetails} from '../../services/settings/businessDetails';
import type {Account, Category} from '../../types';

export type SettingsRoutes = {
  Settings: undefined;
  BusinessDetails: {focusField?: keyof BusinessDetails};
  Accounts: undefined;
  AccountDetail: {accountId: number};
  /** `opening` prefills the opening balance. */
  AccountEditor: {accountId?: number; opening?: Pick<Account, 'openingBalance' | 'openingDate'>};
  Categories: undefined;
  /** `type` is that of a new category. */
  CategoryEditor: {categoryId?: number; type?: Category['type']};
  TaxCodes: undefined;
  TaxCodeEditor: {taxCodeId?: number};
  LockDate: undefined;
  About: undefined;
};

export const settingsFeature: Feature<SettingsRoutes> = {
  screens: {
    Settings: () => require('./SettingsScreen').SettingsScreen,
    BusinessDetails: () => require('./BusinessDetailsScreen').BusinessDetailsScreen,
    Accounts: () => require('./accounts/AccountsScreen').AccountsScreen,
    AccountDetail: () => require('./accounts/AccountDetailScreen').AccountDetailScreen,
    AccountEditor: () => require('./accounts/AccountEditorScreen').AccountEditorScreen,
    Categories: () => require('./categories/CategoriesScreen').CategoriesScreen,
    CategoryEditor: () => require('./categories/CategoryEditorScreen').CategoryEditorScreen,
    TaxCodes: () => require('./taxCodes/TaxCodesScreen').TaxCodesScreen,
    TaxCodeEditor: () => require('./taxCodes/TaxCodeEditorScreen').TaxCodeEditorScreen,
    LockDate: () => require('./LockDateScreen').LockDateScreen,
    About: () => require('./AboutScreen').AboutScreen,
  },
};
