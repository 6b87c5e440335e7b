import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../../components/Icon';
import { TEXT_STYLES } from '../../constants/typography';
import { useTheme } from '../../contexts/theme';
import { useResumePurchase } from '../../hooks/purchases';
import AccountScreen from '../account/AccountScreen';
import HomeScreen from '../home/HomeScreen';
import MyLabelsScreen from '../labels/MyLabelsScreen';
import OrdersScreen from '../orders/OrdersScreen';

const TAB_BAR_HEIGHT = 62;

const TABS = [
  { name: 'ShipTab', component: HomeScreen, path: '', icon: 'package' },
  { name: 'LabelsTab', component: MyLabelsScreen, path: 'labels', icon: 'file-text' },
  { name: 'OrdersTab', component: OrdersScreen, path: 'orders', icon: 'shopping-bag' },
  { name: 'AccountTab', component: AccountScreen, path: 'account', icon: 'user' },
];

export const HOME_TABS_PATH = {
  screens: Object.fromEntries(TABS.map(({ name, path }) => [name, path])),
};

const Tabs = createBottomTabNavigator();

/** The pill marks the current tab by shape as well as by color. */
function TabIcon({ name, focused }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, focused && { backgroundColor: colors.accentTint }]}>
      <Icon name={name} color={focused ? 'accent' : 'secondaryText'} />
    </View>
  );
}

export default function HomeTabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useResumePurchase();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 3 },
      }}
    >
      {TABS.map(({ name, component, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => <TabIcon name={icon} focused={focused} />,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  pill: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
  label: { ...TEXT_STYLES.tab, marginTop: 3 },
});
