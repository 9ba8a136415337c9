import { useState } from 'react';

import type { Chart } from '@services/library/Chart';
import type { LibraryState } from '@services/library/LibraryService';
import { formatCount } from '@utils/Text';

import Banner from './Banner';
import Button from './Button';
import { useServices } from './hooks/useServices';
import { useStore } from './hooks/useStore';
import UnsavedChartDialog from './UnsavedChartDialog';

function describeProblem({ isSpaceLow, hasWriteFailed }: LibraryState) {
  if (isSpaceLow) {
    return 'Under 50 MB free, so auto save is paused. Delete old charts.';
  }
  return hasWriteFailed
    ? 'Couldn’t write to storage. Keep Offing open and free some space.'
    : undefined;
}

interface StorageBannerProps {
  /** A chart that is on screen with its own Save button. */
  visibleChart?: Chart | null;
}

/** A lasting warning of storage trouble and of charts that are not saved. */
export default function StorageBanner({ visibleChart }: StorageBannerProps) {
  const libraryState = useStore(useServices().library);
  const [reviewedChart, setReviewedChart] = useState<Chart | null>(null);
  const problem = describeProblem(libraryState);
  const charts = libraryState.unsavedCharts.filter(
    chart => problem || chart !== visibleChart,
  );

  if (charts.length === 0) {
    return problem && <Banner title="Storage warning" message={problem} />;
  }
  return (
    <Banner
      title={`${formatCount(charts.length, 'chart')} not saved`}
      message={problem}
    >
      <Button
        label="Review"
        variant="link"
        onPress={() => setReviewedChart(charts[0])}
      />
      {reviewedChart && (
        <UnsavedChartDialog
          chart={reviewedChart}
          onClose={() => setReviewedChart(null)}
        />
      )}
    </Banner>
  );
}
