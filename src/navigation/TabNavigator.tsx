import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {NavigatorTabBar} from '@components/organisms/NavigatorTabBar';
import {HistoryScreen} from '@screens/HistoryScreen/HistoryScreen';
import {SettingsScreen} from '@screens/SettingsScreen/SettingsScreen';
import {StatisticsScreen} from '@screens/StatisticsScreen/StatisticsScreen';
import {StockScreen} from '@screens/StockScreen/StockScreen';
import type {TabParamList} from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <NavigatorTabBar {...props} />}>
      <Tab.Screen name="Stock" component={StockScreen} />
      <Tab.Screen name="Statistics" component={StatisticsScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
