import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { InitiativeListScreen } from '../screens/initiatives/InitiativeListScreen';
import { NewsListScreen } from '../screens/news/NewsListScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { TabBar } from './TabBar';
import { TabHeader } from './TabHeader';

const Tab = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

const renderHeader = ({ route, options }) => (
  <TabHeader title={options.title} showLogo={route.name === 'Initiatives'} />
);

export function TabNavigator() {
  const { t } = useTranslation();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ header: renderHeader }}>
      <Tab.Screen
        name="Initiatives"
        component={InitiativeListScreen}
        options={{ title: t('tabs.initiatives') }}
      />
      <Tab.Screen name="News" component={NewsListScreen} options={{ title: t('tabs.news') }} />
      <Tab.Screen
        name="Activity"
        component={ActivityScreen}
        options={{ title: t('tabs.activity') }}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} options={{ title: t('tabs.profile') }} />
    </Tab.Navigator>
  );
}
