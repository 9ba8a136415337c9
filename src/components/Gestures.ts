import type { PanGestureConfig } from 'react-native-gesture-handler';

/** A pan that leaves vertical drags to the scroll view around it. */
export const SIDEWAYS_DRAG: PanGestureConfig = { activeOffsetX: [-4, 4] };
