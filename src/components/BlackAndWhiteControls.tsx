import { StyleSheet, View } from 'react-native';

import type { Chart } from '@services/library/Chart';
import { SPACING } from '@utils/Theme';

import type { ChartPreview } from './ChartView/useChartPreview';
import { useChartEditor } from './hooks/useChartEditor';
import { useStoreValue } from './hooks/useStore';
import { layout } from './Layout';
import ThresholdSlider from './ThresholdSlider';
import ToolButton from './ToolButton';

export function BlackAndWhiteButton({ chart }: { chart: Chart }) {
  const bwEnabled = useStoreValue(chart, record => record.bwEnabled);
  const editChart = useChartEditor(chart);
  return (
    <ToolButton
      icon="blackAndWhite"
      label="B/W"
      isOn={bwEnabled}
      onPress={() => editChart({ bwEnabled: !bwEnabled })}
    />
  );
}

interface ChartThresholdProps {
  chart: Chart;
  preview: ChartPreview;
}

/** Shown while B/W is on. */
export function ChartThreshold({ chart, preview }: ChartThresholdProps) {
  const bwEnabled = useStoreValue(chart, record => record.bwEnabled);
  const storedThreshold = useStoreValue(chart, record => record.bwThreshold);
  const editChart = useChartEditor(chart);

  async function commitThreshold(bwThreshold: number) {
    await editChart({ bwThreshold });
    preview.bwThreshold.set(chart.state.bwThreshold);
  }

  if (!bwEnabled) {
    return null;
  }
  return (
    <View style={[layout.content, styles.slider]}>
      <ThresholdSlider
        threshold={storedThreshold}
        onPreview={threshold => preview.bwThreshold.set(threshold)}
        onCommit={commitThreshold}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { paddingHorizontal: SPACING.L, paddingBottom: 0 },
});
