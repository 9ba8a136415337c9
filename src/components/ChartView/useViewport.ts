import { useEffect } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import type { Size } from '@picture/Rotation';
import { clamp } from '@utils/Numbers';

/** `width` pins the chart to the top; `whole` centers all of it. */
export type ChartFit = 'width' | 'whole';

export type Viewport = ReturnType<typeof useViewport>;

/** Returns the lowest and highest position of the content's leading edge. */
function getPositionRange(
  viewLength: number,
  contentLength: number,
  slackShare: number,
): [number, number] {
  'worklet';
  const slack = viewLength - contentLength;
  return slack > 0 ? [slack * slackShare, slack * slackShare] : [slack, 0];
}

/** Zoom and position of a chart in a view. Gestures write; `placement` bounds. */
export function useViewport(
  view: Size,
  content: Size,
  fit: ChartFit,
  autoScroll: boolean,
) {
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const isPinnedToBottom = useSharedValue(autoScroll);

  const { width: contentWidth, height: contentHeight } = content;
  const widthScale = view.width / contentWidth;
  const fitScale =
    fit === 'width'
      ? widthScale
      : Math.min(widthScale, view.height / contentHeight);

  const placement = useDerivedValue(() => {
    const scale = fitScale * zoom.get();
    const xRange = getPositionRange(view.width, contentWidth * scale, 0.5);
    const yRange = getPositionRange(
      view.height,
      contentHeight * scale,
      fit === 'width' ? 0 : 0.5,
    );
    return {
      scale,
      xRange,
      yRange,
      x: clamp(x.get(), xRange[0], xRange[1]),
      y: isPinnedToBottom.get()
        ? yRange[0]
        : clamp(y.get(), yRange[0], yRange[1]),
    };
  });

  useEffect(() => {
    // Unpinning by the toggle keeps the chart where it is.
    if (isPinnedToBottom.get()) {
      y.set(placement.get().y);
    }
    isPinnedToBottom.set(autoScroll);
  }, [autoScroll, isPinnedToBottom, placement, y]);

  return { zoom, x, y, isPinnedToBottom, fitScale, placement };
}
