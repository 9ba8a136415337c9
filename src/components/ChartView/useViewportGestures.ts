import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { clamp, wrapUnsigned } from '@utils/Numbers';

import type { Viewport } from './useViewport';

const MAX_ZOOM = 8;
const DOUBLE_TAP_ZOOM = 2;
/** Keeps two quick flicks from counting as a double tap. */
const MAX_TAP_DISTANCE = 24;

export interface GestureOptions {
  onPanStart?: () => void;
  /** If given, a sideways drag changes this start column instead of panning. */
  draggedStartColumn?: SharedValue<number>;
}

function usePinch({ zoom, x, y, fitScale, placement }: Viewport) {
  // The zoom and the chart pixel under the fingers when the pinch began.
  const start = useSharedValue({ zoom: 1, column: 0, line: 0 });
  return usePinchGesture({
    onActivate: event => {
      const current = placement.get();
      start.set({
        zoom: zoom.get() / event.scale,
        column: (event.focalX - current.x) / current.scale,
        line: (event.focalY - current.y) / current.scale,
      });
    },
    onUpdate: event => {
      // The focal point jumps to the remaining finger when one is lifted.
      if (event.numberOfPointers < 2) {
        return;
      }
      zoom.set(clamp(start.get().zoom * event.scale, 1, MAX_ZOOM));
      const scale = fitScale * zoom.get();
      x.set(event.focalX - start.get().column * scale);
      y.set(event.focalY - start.get().line * scale);
    },
  });
}

function useDoubleTap({ zoom, x, y, placement }: Viewport) {
  return useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: event => {
      const current = placement.get();
      const targetZoom = zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM;
      const ratio = targetZoom / zoom.get();
      zoom.set(withTiming(targetZoom));
      x.set(withTiming(event.x - (event.x - current.x) * ratio));
      y.set(withTiming(event.y - (event.y - current.y) * ratio));
    },
  });
}

function usePan(
  { x, y, isPinnedToBottom, placement }: Viewport,
  { onPanStart, draggedStartColumn }: GestureOptions,
) {
  // Non-null while a sideways drag is changing the start column.
  const initialColumn = useSharedValue<number | null>(null);
  const touchStart = useSharedValue({ x: 0, y: 0 });
  return usePanGesture({
    maxPointers: 1,
    onBegin: event => {
      touchStart.set({ x: event.x, y: event.y });
      // A touch stops momentum.
      x.set(placement.get().x);
      y.set(placement.get().y);
    },
    onActivate: event => {
      const isSideways =
        Math.abs(event.x - touchStart.get().x) >
        Math.abs(event.y - touchStart.get().y);
      initialColumn.set(
        draggedStartColumn && isSideways ? draggedStartColumn.get() : null,
      );
      isPinnedToBottom.set(false);
      if (onPanStart) {
        scheduleOnRN(onPanStart);
      }
    },
    onUpdate: event => {
      const { scale, xRange, yRange } = placement.get();
      const column = initialColumn.get();
      if (column === null) {
        x.set(clamp(x.get() + event.changeX, xRange[0], xRange[1]));
        y.set(clamp(y.get() + event.changeY, yRange[0], yRange[1]));
      } else {
        const draggedColumn = Math.round(column - event.translationX / scale);
        draggedStartColumn?.set(wrapUnsigned(draggedColumn, LINE_WIDTH_PIXELS));
      }
    },
    onDeactivate: event => {
      const { xRange, yRange } = placement.get();
      if (initialColumn.get() === null && !event.canceled) {
        x.set(withDecay({ velocity: event.velocityX, clamp: xRange }));
        y.set(withDecay({ velocity: event.velocityY, clamp: yRange }));
      }
    },
  });
}

export function useViewportGestures(
  viewport: Viewport,
  options: GestureOptions,
) {
  // Competing, as two quick pinches would otherwise count as a double tap.
  return useCompetingGestures(
    useSimultaneousGestures(usePinch(viewport), usePan(viewport, options)),
    useDoubleTap(viewport),
  );
}
