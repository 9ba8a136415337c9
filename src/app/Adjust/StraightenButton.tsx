import { useState } from 'react';

import type { Corrections } from '@appTypes/FaxImage';
import Button from '@components/Button';
import { showToast } from '@components/Toasts';
import { findStraightening } from '@picture/Straighten';
import type { Chart } from '@services/library/Chart';
import { runInSlices } from '@utils/TimeSlicing';

interface StraightenButtonProps {
  chart: Chart;
  onFound: (corrections: Corrections) => void;
}

export default function StraightenButton({
  chart,
  onFound,
}: StraightenButtonProps) {
  const [isSearching, setIsSearching] = useState(false);

  async function straightenChart() {
    const { lineCount, alignment } = chart.state;
    setIsSearching(true);
    const corrections = await runInSlices(
      findStraightening(chart.lines, lineCount, alignment),
    );
    setIsSearching(false);
    if (corrections) {
      onFound(corrections);
      showToast('success', 'Straightened. Apply to keep it.');
    } else {
      showToast('error', 'No clear edge in this chart. Set it by hand.');
    }
  }

  return (
    <Button
      label={isSearching ? 'Straightening…' : 'Straighten'}
      variant="link"
      disabled={isSearching}
      onPress={straightenChart}
    />
  );
}
