import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { canSupervise } from '@weftwatch/domain/permissions';
import { useTranslation } from 'react-i18next';

import { tabOptions, useTabBarOptions } from '@/components/layout/tabBar';
import { useDeviceRegistration } from '@/components/pages/profile/useDeviceRegistration';
import type { TabRoutes } from '@/constants/routes';
import { useAppSelector, usePermission } from '@/services/redux/hooks';
import type { AppState } from '@/services/redux/store';

import { AlertsScreen } from '../screens/AlertsScreen';
import { FloorScreen } from '../screens/FloorScreen';
import { MyLoomsScreen } from '../screens/MyLoomsScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ReportsScreen } from '../screens/ReportsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

const selectBadge = ({ snapshot: { alerts } }: AppState) => {
  const open = new Set(
    alerts.items.flatMap(({ state, id, groupId }) => (state === 'open' ? (groupId ?? id) : [])),
  ).size;
  return open > 0 ? `${open}${alerts.nextCursor ? '+' : ''}` : undefined;
};

export const Tabs = () => {
  const { t } = useTranslation();
  const isSupervisor = usePermission(canSupervise);
  const badge = useAppSelector(selectBadge);
  useDeviceRegistration();

  const alertsOptions = {
    ...tabOptions(t('alerts.title'), 'bell-outline', 'bell'),
    ...(badge && {
      tabBarBadge: badge,
      tabBarAccessibilityLabel: t('alerts.tabWithBadge', { badge }),
    }),
  };
  const alerts = <Tab.Screen name="Alerts" component={AlertsScreen} options={alertsOptions} />;

  return (
    <Tab.Navigator screenOptions={useTabBarOptions()}>
      {isSupervisor ? (
        <>
          <Tab.Screen
            name="Floor"
            component={FloorScreen}
            options={tabOptions(t('floor.title'), 'view-grid-outline', 'view-grid')}
          />
          {alerts}
          <Tab.Screen
            name="Reports"
            component={ReportsScreen}
            options={tabOptions(t('reports.title'), 'chart-box-outline', 'chart-box')}
          />
          <Tab.Screen
            name="Settings"
            component={SettingsScreen}
            options={tabOptions(t('settings.title'), 'cog-outline', 'cog')}
          />
        </>
      ) : (
        <>
          <Tab.Screen
            name="MyLooms"
            component={MyLoomsScreen}
            options={tabOptions(t('myLooms.title'), 'view-agenda-outline', 'view-agenda')}
          />
          {alerts}
          <Tab.Screen
            name="ProfileTab"
            component={ProfileScreen}
            options={tabOptions(t('profile.title'), 'account-outline', 'account')}
          />
        </>
      )}
    </Tab.Navigator>
  );
};
