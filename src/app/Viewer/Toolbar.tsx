import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { BlackAndWhiteButton } from '@components/BlackAndWhiteControls';
import { useChartEditor } from '@components/hooks/useChartEditor';
import { useServices } from '@components/hooks/useServices';
import { useStore } from '@components/hooks/useStore';
import { layout } from '@components/Layout';
import Row from '@components/Row';
import { reportOutcome } from '@components/Toasts';
import ToolButton from '@components/ToolButton';
import { NEXT_ROTATION } from '@picture/Rotation';
import type { Chart } from '@services/library/Chart';

interface ToolbarProps {
  chart: Chart;
}

export default function Toolbar({ chart }: ToolbarProps) {
  const navigation = useNavigation();
  const { sharing } = useServices();
  const { id, inverted, rotationDegrees } = useStore(chart);
  const editChart = useChartEditor(chart);
  const [isSharing, setIsSharing] = useState(false);

  async function shareChart() {
    setIsSharing(true);
    await reportOutcome(sharing.shareChart(chart.state), {
      failure: 'Couldn’t share the chart. Try again.',
    });
    setIsSharing(false);
  }

  return (
    <Row gap={0} style={layout.toolbar}>
      <ToolButton
        icon="adjust"
        label="Adjust"
        onPress={() => navigation.navigate('Adjust', { chartId: id })}
      />
      <BlackAndWhiteButton chart={chart} />
      <ToolButton
        icon="rotate"
        label="Rotate"
        onPress={() =>
          editChart({ rotationDegrees: NEXT_ROTATION[rotationDegrees] })
        }
      />
      <ToolButton
        icon="invert"
        label="Invert"
        isOn={inverted}
        onPress={() => editChart({ inverted: !inverted })}
      />
      <ToolButton
        icon="share"
        label="Share"
        isBusy={isSharing}
        onPress={shareChart}
      />
    </Row>
  );
}
