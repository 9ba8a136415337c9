import type { FaxImage } from '@appTypes/FaxImage';

import AppText from './AppText';
import { describeChart, describeChartWarnings } from './ChartLabels';

interface ChartSummaryProps {
  record: FaxImage;
  isCompact?: boolean;
}

/** Mode, line count and any warning, on one line. */
export default function ChartSummary({ record, isCompact }: ChartSummaryProps) {
  const warnings = describeChartWarnings(record);
  return (
    <AppText variant="caption" tone="quiet" isCompact={isCompact}>
      {describeChart(record)}
      {warnings !== '' && (
        <AppText variant="caption" tone="caution" isCompact={isCompact}>
          {` · ${warnings}`}
        </AppText>
      )}
    </AppText>
  );
}
