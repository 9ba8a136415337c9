import { StyleSheet, View } from 'react-native';

import type { Corrections } from '@appTypes/FaxImage';
import type { ScreenProps } from '@appTypes/Navigation';
import Button from '@components/Button';
import ChartLoader from '@components/ChartLoader';
import ChartView from '@components/ChartView';
import { useChartPreview } from '@components/ChartView/useChartPreview';
import { useChartEditor } from '@components/hooks/useChartEditor';
import { layout } from '@components/Layout';
import Row from '@components/Row';
import Screen from '@components/Screen';
import SplitLayout from '@components/SplitLayout';
import type { Chart } from '@services/library/Chart';
import { SPACING } from '@utils/Theme';

import Guides from './Guides';
import SlantControl from './SlantControl';
import StartColumnControl from './StartColumnControl';
import StraightenButton from './StraightenButton';

interface AdjustProps {
  chart: Chart;
  onApplied: () => void;
}

function Adjust({ chart, onApplied }: AdjustProps) {
  const preview = useChartPreview(chart);
  const editChart = useChartEditor(chart);

  function previewCorrections({ startColumn, slantPerKLines }: Corrections) {
    preview.startColumn.set(startColumn);
    preview.slantPerKLines.set(slantPerKLines);
  }

  async function applyCorrections() {
    const isApplied = await editChart({
      startColumn: preview.startColumn.get(),
      slantPerKLines: preview.slantPerKLines.get(),
      needsAlignment: false,
    });
    if (isApplied) {
      onApplied();
    }
  }

  return (
    <Screen
      title="Adjust"
      headerActions={
        <StraightenButton chart={chart} onFound={previewCorrections} />
      }
    >
      <SplitLayout
        main={
          <>
            <ChartView
              chart={chart}
              preview={preview}
              fit="whole"
              draggedStartColumn={preview.startColumn}
            />
            <Guides />
          </>
        }
      >
        <View style={[layout.content, styles.controls]}>
          <StartColumnControl startColumn={preview.startColumn} />
          <SlantControl slantPerKLines={preview.slantPerKLines} />
          <Row>
            <Button
              label="Reset"
              onPress={() =>
                previewCorrections({ startColumn: 0, slantPerKLines: 0 })
              }
              style={layout.fill}
            />
            <Button
              label="Apply"
              variant="primary"
              onPress={applyCorrections}
              style={layout.fill}
            />
          </Row>
        </View>
      </SplitLayout>
    </Screen>
  );
}

export default function AdjustScreen({
  route,
  navigation,
}: ScreenProps<'Adjust'>) {
  return (
    <ChartLoader chartId={route.params.chartId}>
      {chart => <Adjust chart={chart} onApplied={navigation.goBack} />}
    </ChartLoader>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: SPACING.S },
});
