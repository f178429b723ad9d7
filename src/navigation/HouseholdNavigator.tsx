import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import type {HouseholdParamList} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<HouseholdParamList>();

export function HouseholdNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />

      {/* Stock and entries */}

      {/* Statistics */}

      {/* Settings */}

      {/* Export and import */}

      {/* Account */}
    </Stack.Navigator>
  );
}
