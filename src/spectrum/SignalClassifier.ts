'worklet';

import type { SignalKind } from '@appTypes/Spectrum';

import type { LineStructure } from './LineStructure';
import type { TrackedPeak } from './PeakTracker';
import type { ToneComb } from './ToneComb';

export interface SignalEvidence {
  isSilent: boolean;
  peak: TrackedPeak | null;
  comb: ToneComb | null;
  lines: LineStructure;
}

function classifyFrame({
  isSilent,
  peak,
  comb,
  lines,
}: SignalEvidence): SignalKind {
  if (isSilent) {
    return 'nothing';
  }
  const faxKind = comb?.kind ?? lines.kind;
  if (faxKind) {
    return faxKind;
  }
  if (peak) {
    return peak.isSteady ? 'tone' : 'other';
  }
  return 'noise';
}

function getSwitchFrameCount(current: SignalKind, next: SignalKind): number {
  if (current === 'picture' && next === 'phasing') {
    return 20;
  }
  if (
    ['nothing', 'startTone', 'stopTone', 'phasing', 'picture'].includes(next)
  ) {
    return 4;
  }
  if (next === 'tone' && ['noise', 'stopTone'].includes(current)) {
    return 12;
  }
  return 22;
}

export function createSignalClassifier() {
  let current: SignalKind = 'nothing';
  let votes: Partial<Record<SignalKind, number>> = {};
  let paperHz = 0;
  let blankFrameCount = 0;

  return (evidence: SignalEvidence): SignalKind => {
    let observed = classifyFrame(evidence);
    const { modeHz, steadyModeCount } = evidence.lines.profile;
    if (observed === 'picture') {
      blankFrameCount = 0;
      if (evidence.lines.modeColor === 'white') {
        paperHz = modeHz;
      }
    } else if (
      current === 'picture' &&
      !evidence.comb &&
      Math.abs(modeHz - paperHz) < 12 &&
      steadyModeCount >= 8 &&
      ++blankFrameCount < 600
    ) {
      observed = 'picture';
    }
    if (current === 'nothing' && observed !== 'nothing') {
      current = 'noise';
    }
    const voteCount = (votes[observed] ?? 0) + 1;
    votes[observed] = voteCount;
    if (
      observed === current ||
      voteCount >= getSwitchFrameCount(current, observed)
    ) {
      current = observed;
      votes = {};
    }
    return current;
  };
}
