import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getRotatedSize, type Size } from '@picture/Rotation';
import type { Chart } from '@services/library/Chart';
import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { COLORS } from '@utils/Theme';

import { useLayoutSize } from '../hooks/useLayoutSize';
import { useStore } from '../hooks/useStore';
import { layout } from '../Layout';
import ChartCanvas from './ChartCanvas';
import ScanLine from './ScanLine';
import type { ChartPreview } from './useChartPreview';
import { useViewport, type ChartFit } from './useViewport';
import {
  useViewportGestures,
  type GestureOptions,
} from './useViewportGestures';
import ZoomBadge from './ZoomBadge';

interface ChartViewProps extends GestureOptions {
  chart: Chart;
  preview: ChartPreview;
  fit: ChartFit;
  /** Otherwise the chart is shown as it was sent, first line on top. */
  appliesRotation?: boolean;
  autoScroll?: boolean;
}

function MeasuredChartView({
  chart,
  preview,
  fit,
  appliesRotation,
  autoScroll = false,
  size,
  ...gestureOptions
}: ChartViewProps & { size: Size }) {
  const record = useStore(chart);
  const { lineCount, finishedAt } = record;
  const rotationDegrees = appliesRotation ? record.rotationDegrees : 0;
  const contentSize = getRotatedSize(
    { width: LINE_WIDTH_PIXELS, height: lineCount },
    rotationDegrees,
  );
  const viewport = useViewport(size, contentSize, fit, autoScroll);
  const gesture = useViewportGestures(viewport, gestureOptions);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={layout.fill}>
        <ChartCanvas
          lines={chart.lines}
          record={{ ...record, rotationDegrees }}
          preview={preview}
          placement={viewport.placement}
        />
        {finishedAt === null && rotationDegrees === 0 && (
          <ScanLine lineCount={lineCount} placement={viewport.placement} />
        )}
        <ZoomBadge zoom={viewport.zoom} />
      </View>
    </GestureDetector>
  );
}

/** The chart with pinch, pan and double tap, for Receive, Viewer and Adjust. */
export default function ChartView(props: ChartViewProps) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label="Weather chart"
      onLayout={handleLayout}
      style={styles.view}
    >
      {size && <MeasuredChartView size={size} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.SURFACE.SUNKEN },
});
