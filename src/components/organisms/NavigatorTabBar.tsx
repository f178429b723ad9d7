import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TabBar, type Tab} from './TabBar';

const TABS_BY_ROUTE_NAME = {
  Stock: {labelKey: 'tabs.stock', icon: 'layers-triple'},
  Statistics: {labelKey: 'tabs.statistics', icon: 'chart-bar'},
  History: {labelKey: 'tabs.history', icon: 'history'},
  Settings: {labelKey: 'tabs.settings', icon: 'cog'},
} as const;

/** The `tabBar` of the bottom-tab navigator, whose route names are the keys of `TABS_BY_ROUTE_NAME`. */
export function NavigatorTabBar({
  state,
  navigation,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const tabs = state.routes.map((route, index): Tab => {
    const {labelKey, icon} =
      TABS_BY_ROUTE_NAME[route.name as keyof typeof TABS_BY_ROUTE_NAME];
    const isSelected = index === state.index;
    return {
      label: t(labelKey),
      icon,
      isSelected,
      onPress() {
        const event = navigation.emit({
          type: 'tabPress',
          target: route.key,
          canPreventDefault: true,
        });
        if (!isSelected && !event.defaultPrevented) {
          navigation.navigate(route.name, route.params);
        }
      },
    };
  });
  return <TabBar tabs={tabs} />;
}
