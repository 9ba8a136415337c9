import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RouteParams } from '@appTypes/Navigation';

import AdjustScreen from './Adjust';
import GuideScreen from './Guide';
import HistoryScreen from './History';
import ReceiveScreen from './Receive';
import SettingsScreen from './Settings';
import TuningScreen from './Tuning';
import ViewerScreen from './Viewer';

const Stack = createNativeStackNavigator<RouteParams>();

/** Swiping back starts at the edge only, as charts and sliders drag sideways. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function Navigator() {
  return (
    <NavigationContainer theme={DarkTheme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Receive" component={ReceiveScreen} />
        <Stack.Screen name="Tuning" component={TuningScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Viewer" component={ViewerScreen} />
        <Stack.Screen name="Adjust" component={AdjustScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
