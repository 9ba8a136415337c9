import { Canvas, Group } from '@shopify/react-native-skia';
import { PixelRatio, StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import type { FaxImage } from '@appTypes/FaxImage';
import { STRIP_LINE_COUNT, type LineBuffer } from '@picture/LineBuffer';
import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';

import ChartStrip from './ChartStrip';
import type { ChartPreview } from './useChartPreview';
import type { Viewport } from './useViewport';

interface ChartCanvasProps {
  lines: LineBuffer;
  record: FaxImage;
  preview: ChartPreview;
  placement: Viewport['placement'];
}

export default function ChartCanvas({
  lines,
  record,
  preview: { startColumn, slantPerKLines, bwThreshold },
  placement,
}: ChartCanvasProps) {
  const { lineCount, alignment, bwEnabled, inverted, rotationDegrees } = record;
  const pixelRatio = PixelRatio.get();

  // Derived separately, so that panning does not recompute every uniform.
  const scale = useDerivedValue(() => placement.get().scale);
  const options = useDerivedValue(() => ({
    startColumn: startColumn.get(),
    slantPerKLines: slantPerKLines.get(),
    bwThreshold: bwThreshold.get(),
    screenPixelSize: 1 / (scale.get() * pixelRatio),
    bwEnabled,
    inverted,
  }));

  // Where the first pixel of the first line lies in the rotated chart.
  const [originX, originY] = {
    0: [0, 0],
    90: [lineCount, 0],
    180: [LINE_WIDTH_PIXELS, lineCount],
    270: [0, LINE_WIDTH_PIXELS],
  }[rotationDegrees];
  const transform = useDerivedValue(() => [
    { translateX: placement.get().x },
    { translateY: placement.get().y },
    { scale: placement.get().scale },
    { translateX: originX },
    { translateY: originY },
    { rotate: (rotationDegrees * Math.PI) / 180 },
  ]);

  const stripCount = Math.ceil(lineCount / STRIP_LINE_COUNT);
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Group transform={transform}>
        {Array.from({ length: stripCount }, (_, stripIndex) => (
          <ChartStrip
            key={stripIndex}
            lines={lines}
            stripIndex={stripIndex}
            lineCount={Math.min(
              STRIP_LINE_COUNT,
              lineCount - stripIndex * STRIP_LINE_COUNT,
            )}
            alignment={alignment}
            options={options}
          />
        ))}
      </Group>
    </Canvas>
  );
}
