import type { EndReason, FaxImage, ReceiveMode } from '@appTypes/FaxImage';
import { formatCount } from '@utils/Text';

export const MODE_LABELS: Record<ReceiveMode, string> = {
  manual: 'Manual',
  auto: 'Auto',
};

const EARLY_END_LABELS: Record<EndReason, string | null> = {
  stopTone: null,
  user: 'Stopped early',
  maxLines: 'Line limit reached',
  timer: 'Ended by timer',
  interrupted: 'Interrupted',
  nextChart: 'No stop tone',
  signalLost: 'Signal lost',
};

export function describeChart({ mode, lineCount }: FaxImage): string {
  return `${MODE_LABELS[mode]} · ${formatCount(lineCount, 'line')}`;
}

function describeEnd({ mode, endReason }: FaxImage): string | null {
  if (endReason === null) {
    return 'Arriving';
  }
  // Stop is the normal end of a manual chart.
  return mode === 'manual' && endReason === 'user'
    ? null
    : EARLY_END_LABELS[endReason];
}

/** Returns what needs the user's attention, or an empty string. */
export function describeChartWarnings(record: FaxImage): string {
  return [describeEnd(record), record.needsAlignment && 'Needs aligning']
    .filter(Boolean)
    .join(' · ');
}
