import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Chart } from '@services/library/Chart';
import { TONES } from '@utils/Theme';

import EmptyState from './EmptyState';
import { useServices } from './hooks/useServices';
import { layout } from './Layout';
import Screen from './Screen';

interface ChartLoaderProps {
  chartId: string;
  children: (chart: Chart) => ReactNode;
}

/** Shows a loading or error screen until the chart is open. */
export default function ChartLoader({ chartId, children }: ChartLoaderProps) {
  const { library } = useServices();
  const [chart, setChart] = useState<Chart | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    library.openChart(chartId).then(setChart, () => setHasFailed(true));
  }, [library, chartId]);

  if (chart) {
    return children(chart);
  }
  return (
    <Screen title="Chart">
      {hasFailed ? (
        <EmptyState
          icon="warning"
          tone="caution"
          title="This chart can’t be opened"
          message="Its file is missing or damaged. Your other charts are fine. To remove it, swipe it left in History."
        />
      ) : (
        <ActivityIndicator
          aria-label="Opening the chart"
          size="large"
          color={TONES.accent}
          style={layout.fill}
        />
      )}
    </Screen>
  );
}
