import {
  createNavigatorFactory,
  TabRouter,
  useIsFocused,
  useNavigationBuilder,
} from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import PushNotice from "../screens/flyers/PushNotice";
import BottomBar from "./BottomBar";
import { tabRoutes } from "./routes";
import { screensOf } from "./screensOf";

const Tab = createNavigatorFactory(TabNavigator)();

const tabs = (
  <Tab.Navigator initialRouteName="Home" backBehavior="initialRoute">
    {screensOf(Tab.Screen, tabRoutes)}
  </Tab.Navigator>
);

export default function Tabs() {
  // Under a deep link to the member card, Home would only delay the barcode.
  const isFocused = useIsFocused();
  const [wasShown, setShown] = useState(isFocused);
  if (isFocused && !wasShown) setShown(true);
  return wasShown ? tabs : null;
}

/** Mounts a tab when it is first opened, and keeps it afterwards. */
function TabNavigator(props) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(
    TabRouter,
    props,
  );
  const current = state.routes[state.index];
  const [opened, setOpened] = useState([current.key]);
  if (!opened.includes(current.key)) setOpened([...opened, current.key]);

  return (
    <NavigationContent>
      {state.routes
        .filter(({ key }) => opened.includes(key))
        .map(({ key }) => (
          <View key={key} style={key === current.key ? styles.shown : styles.hidden}>
            {descriptors[key].render()}
          </View>
        ))}
      <PushNotice />
      <BottomBar current={current.name} onOpen={navigation.navigate} />
    </NavigationContent>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: "none" } });
