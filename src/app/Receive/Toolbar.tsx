import { useNavigation } from '@react-navigation/native';

import { BlackAndWhiteButton } from '@components/BlackAndWhiteControls';
import { useChartSaver } from '@components/hooks/useChartSaver';
import { useStoreValue } from '@components/hooks/useStore';
import { layout } from '@components/Layout';
import Row from '@components/Row';
import ToolButton from '@components/ToolButton';
import type { Chart } from '@services/library/Chart';

import StartStopButton from './StartStopButton';

function SaveButton({ chart }: { chart: Chart }) {
  const isSaved = useStoreValue(chart, record => record.status === 'saved');
  const hasLines = useStoreValue(chart, record => record.lineCount > 0);
  const saveChart = useChartSaver(chart);
  return (
    <ToolButton
      icon={isSaved ? 'check' : 'save'}
      label={isSaved ? 'Saved' : 'Save'}
      onPress={hasLines ? saveChart : undefined}
    />
  );
}

interface ToolbarProps {
  chart: Chart | null;
  autoScroll: boolean;
  onAutoScrollChange: (autoScroll: boolean) => void;
}

export default function Toolbar({
  chart,
  autoScroll,
  onAutoScrollChange,
}: ToolbarProps) {
  const navigation = useNavigation();
  const chartId = chart?.state.id;
  return (
    <Row gap={0} style={layout.toolbar}>
      <ToolButton
        icon="autoScroll"
        label="Auto scroll"
        isOn={autoScroll}
        onPress={() => onAutoScrollChange(!autoScroll)}
      />
      {chart ? (
        <BlackAndWhiteButton chart={chart} />
      ) : (
        <ToolButton icon="blackAndWhite" label="B/W" isOn={false} />
      )}
      <StartStopButton />
      <ToolButton
        icon="adjust"
        label="Adjust"
        onPress={
          chartId ? () => navigation.navigate('Adjust', { chartId }) : undefined
        }
      />
      {chart ? (
        <SaveButton chart={chart} />
      ) : (
        <ToolButton icon="save" label="Save" />
      )}
    </Row>
  );
}
