import type {NavigatorScreenParams} from '@react-navigation/native';
import type {CatalogKind} from '@domain/catalog';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabParamList = {
  Stock: undefined;
  Statistics: undefined;
  History: undefined;
  Settings: undefined;
};

/** The screens of a signed-in user, with their parameters. */
export type HouseholdParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  // Stock and entries
  PurchaseForm:
    {entryId?: string; bags?: number; locationId?: string} | undefined;
  ConsumptionForm: {entryId?: string; locationId?: string} | undefined;
  TransferForm: {entryId?: string; locationId?: string} | undefined;
  AdjustmentForm: {entryId: string};
  CountStock: {locationId?: string; isOpeningStock?: boolean} | undefined;

  // Statistics
  Outlook: undefined;

  // Settings
  Catalog: {kind: CatalogKind};
  BagTypeForm: {itemId?: string} | undefined;
  LocationForm: {itemId?: string} | undefined;
  Season: undefined;
  Budget: undefined;
  Currency: undefined;
  Privacy: undefined;

  // Export and import
  Import: undefined;
  Export: undefined;

  // Account
  DeleteAccount: undefined;
};

/** The screens of a signed-out user. */
export type AccountParamList = {
  Welcome: undefined;
  Register: {email: string};
  VerifyEmail: {email: string; registrationId: string};
  ForgotPassword: {email: string};
  ResetPassword: {email: string};
};

export type AccountScreenProps<Name extends keyof AccountParamList> =
  NativeStackScreenProps<AccountParamList, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- As above.
    interface RootParamList extends HouseholdParamList {}
  }
}
