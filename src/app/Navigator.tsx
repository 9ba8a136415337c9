import {
  DarkTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import type { RouteParams } from '@appTypes/Navigation';
import { useServices } from '@components/hooks/useServices';

import AdjustScreen from './Adjust';
import GuideScreen from './Guide';
import HistoryScreen from './History';
import ReceiveScreen from './Receive';
import SettingsScreen from './Settings';
import TimerEditScreen from './TimerEdit';
import TimersScreen from './Timers';
import TuningScreen from './Tuning';
import ViewerScreen from './Viewer';

const Stack = createNativeStackNavigator<RouteParams>();

/** Swiping back starts at the edge only, as charts and sliders drag sideways. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function Navigator() {
  const navigation = useNavigationContainerRef<RouteParams>();
  const { timerTaps } = useServices();

  useEffect(
    () =>
      timerTaps.runStarts.subscribe(() => {
        // A navigator that is not ready yet opens on Receive anyway.
        if (navigation.isReady()) {
          navigation.dispatch(StackActions.popTo('Receive'));
        }
      }),
    [navigation, timerTaps],
  );

  return (
    <NavigationContainer ref={navigation} theme={DarkTheme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Receive" component={ReceiveScreen} />
        <Stack.Screen name="Tuning" component={TuningScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Viewer" component={ViewerScreen} />
        <Stack.Screen name="Adjust" component={AdjustScreen} />
        <Stack.Screen name="Timers" component={TimersScreen} />
        <Stack.Screen name="TimerEdit" component={TimerEditScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
