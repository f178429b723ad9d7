import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {AdjustmentFormScreen} from '@screens/AdjustmentFormScreen/AdjustmentFormScreen';
import {BagTypeFormScreen} from '@screens/BagTypeFormScreen/BagTypeFormScreen';
import {BudgetScreen} from '@screens/BudgetScreen/BudgetScreen';
import {CatalogScreen} from '@screens/CatalogScreen/CatalogScreen';
import {ConsumptionFormScreen} from '@screens/ConsumptionFormScreen/ConsumptionFormScreen';
import {CountStockScreen} from '@screens/CountStockScreen/CountStockScreen';
import {CurrencyScreen} from '@screens/CurrencyScreen/CurrencyScreen';
import {DeleteAccountScreen} from '@screens/DeleteAccountScreen/DeleteAccountScreen';
import {ExportScreen} from '@screens/ExportScreen/ExportScreen';
import {ImportScreen} from '@screens/ImportScreen/ImportScreen';
import {LocationFormScreen} from '@screens/LocationFormScreen/LocationFormScreen';
import {OutlookScreen} from '@screens/OutlookScreen/OutlookScreen';
import {PrivacyScreen} from '@screens/PrivacyScreen/PrivacyScreen';
import {PurchaseFormScreen} from '@screens/PurchaseFormScreen/PurchaseFormScreen';
import {SeasonScreen} from '@screens/SeasonScreen/SeasonScreen';
import {TransferFormScreen} from '@screens/TransferFormScreen/TransferFormScreen';
import {ReminderScheduler} from './ReminderScheduler';
import type {HouseholdParamList} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<HouseholdParamList>();

export function HouseholdNavigator(): ReactElement {
  return (
    <>
      <ReminderScheduler />
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />

        {/* Stock and entries */}
        <Stack.Screen name="PurchaseForm" component={PurchaseFormScreen} />
        <Stack.Screen
          name="ConsumptionForm"
          component={ConsumptionFormScreen}
        />
        <Stack.Screen name="TransferForm" component={TransferFormScreen} />
        <Stack.Screen name="AdjustmentForm" component={AdjustmentFormScreen} />
        <Stack.Screen name="CountStock" component={CountStockScreen} />

        {/* Statistics */}
        <Stack.Screen name="Outlook" component={OutlookScreen} />

        {/* Settings */}
        <Stack.Screen name="Catalog" component={CatalogScreen} />
        <Stack.Screen name="BagTypeForm" component={BagTypeFormScreen} />
        <Stack.Screen name="LocationForm" component={LocationFormScreen} />
        <Stack.Screen name="Season" component={SeasonScreen} />
        <Stack.Screen name="Budget" component={BudgetScreen} />
        <Stack.Screen name="Currency" component={CurrencyScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />

        {/* Export and import */}
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />

        {/* Account */}
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
    </>
  );
}
