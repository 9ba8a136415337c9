import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { SIDEWAYS_DRAG_OFFSETS } from '@components/Gestures';
import { useLayoutSize } from '@components/hooks/useLayoutSize';
import { layout } from '@components/Layout';
import SpectrumTrace from '@components/Spectrum/SpectrumTrace';
import { TRACE_POINT_COUNT } from '@spectrum/TraceFormat';
import { clamp } from '@utils/Numbers';

import Cursor from './Cursor';
import Waterfall from './Waterfall';

interface SpectrumCardProps {
  plotHeight: number;
}

export default function SpectrumCard({ plotHeight }: SpectrumCardProps) {
  const [size, handleLayout] = useLayoutSize();
  const [cursorIndex, setCursorIndex] = useState<number | null>(null);

  function moveCursor({ x }: { x: number }) {
    if (size) {
      const position = clamp(x / size.width, 0, 1);
      setCursorIndex(Math.round(position * (TRACE_POINT_COUNT - 1)));
    }
  }
  const gesture = usePanGesture({
    activeOffsetX: SIDEWAYS_DRAG_OFFSETS,
    disableReanimated: true,
    onBegin: event => moveCursor(event),
    onUpdate: event => moveCursor(event),
    onFinalize: () => setCursorIndex(null),
  });

  return (
    <View style={layout.card}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          role="img"
          aria-label="Spectrum and waterfall"
          collapsable={false}
          onLayout={handleLayout}
        >
          <SpectrumTrace height={plotHeight} showsPeakHold />
          <Waterfall height={plotHeight} />
          {cursorIndex !== null && <Cursor pointIndex={cursorIndex} />}
        </View>
      </GestureDetector>
    </View>
  );
}
