import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  Receive: undefined;
  Tuning: undefined;
  History: undefined;
  Viewer: { chartId: string };
  Adjust: { chartId: string };
  Timers: undefined;
  TimerEdit: { timerId?: string };
  Settings: undefined;
  Guide: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
