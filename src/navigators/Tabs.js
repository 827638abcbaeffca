import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useWindowDimensions } from "react-native";
import { useT } from "../assets/locales";
import { TabBar } from "../components/TabBar";
import { useUnreadMessages } from "../hooks/chat/useUnreadMessages";
import { useDashboard } from "../hooks/home/useDashboard";
import { screenLayout } from "../platform/stacking";
import { ApprovalsScreen } from "../screens/approvals/ApprovalsScreen";
import { RoomsScreen } from "../screens/chat/RoomsScreen";
import { HomeScreen } from "../screens/home/HomeScreen";
import { MoreScreen } from "../screens/more/MoreScreen";
import { ScheduleScreen } from "../screens/schedule/ScheduleScreen";

const Tab = createBottomTabNavigator();
const NARROW_PHONE = 375;

const TAB_ROUTES = {
  Home: { icon: "home", screen: () => HomeScreen },
  Schedule: { icon: "calendar", screen: () => ScheduleScreen },
  Chat: { icon: "chatbubbles", screen: () => RoomsScreen },
  Approvals: { icon: "document-text", screen: () => ApprovalsScreen },
  More: { icon: "grid", screen: () => MoreScreen },
};

function Bar({ state, navigation }) {
  const t = useT();
  const narrow = useWindowDimensions().width < NARROW_PHONE;
  const counts = {
    Chat: useUnreadMessages(),
    Approvals: useDashboard().data?.approvals.total,
  };
  const tabs = state.routes.map(({ name }) => ({
    title: t(`${name.toLowerCase()}.title`),
    shortTitle: narrow ? t(`common.narrowTabs.${name}`) : undefined,
    icon: TAB_ROUTES[name].icon,
    count: counts[name],
  }));

  function press(index) {
    const { key, name } = state.routes[index];
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return <TabBar tabs={tabs} index={state.index} onPress={press} />;
}

export const Tabs = () => (
  <Tab.Navigator
    screenLayout={screenLayout}
    screenOptions={{ headerShown: false }}
    tabBar={(props) => <Bar {...props} />}
  >
    {Object.entries(TAB_ROUTES).map(([name, { screen }]) => (
      <Tab.Screen key={name} name={name} getComponent={screen} />
    ))}
  </Tab.Navigator>
);
