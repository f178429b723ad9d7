import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {AdjustmentFormScreen} from '@screens/AdjustmentFormScreen/AdjustmentFormScreen';
import {ConsumptionFormScreen} from '@screens/ConsumptionFormScreen/ConsumptionFormScreen';
import {CountStockScreen} from '@screens/CountStockScreen/CountStockScreen';
import {ImportScreen} from '@screens/ImportScreen/ImportScreen';
import {ExportScreen} from '@screens/ExportScreen/ExportScreen';
import {PurchaseFormScreen} from '@screens/PurchaseFormScreen/PurchaseFormScreen';
import {TransferFormScreen} from '@screens/TransferFormScreen/TransferFormScreen';
import {DeleteAccountScreen} from '@screens/DeleteAccountScreen/DeleteAccountScreen';
import {OutlookScreen} from '@screens/OutlookScreen/OutlookScreen';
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

        {/* Export and import */}
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />

        {/* Account */}
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
    </>
  );
}
