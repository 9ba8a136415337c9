'worklet';

import { measureEnvelope } from '../Envelope';
import { type BasebandHistory, readBaseband } from '../SampleHistory';
import type { PhasingPattern } from './PhasingPulse';

/** Covers a pulse and as much again on both sides. */
const ENVELOPE_RADIUS_SAMPLES = 135;
/** An echo that can hold a transition back ripples the envelope more than this. */
const MIN_ECHO_DISPERSION = 0.1;

/**
 * Returns how late the edge is, if echo has caused the error in the width. The
 * echo of a strong tone can only delay the transition to a weak one, so a pulse
 * that is too wide ended late, and one that is too narrow began late.
 */
export function getEchoDelay(
  pattern: PhasingPattern,
  widthPixels: number,
): number {
  const excessPixels = widthPixels - pattern.widthPixels;
  return (
    excessPixels *
    (excessPixels > 0 ? pattern.edgeFraction : pattern.edgeFraction - 1)
  );
}

/** Where this is false, an unusual pulse width is the station's own. */
export function mayHaveEcho(
  baseband: BasebandHistory,
  edgePosition: number,
): boolean {
  const window = readBaseband(
    baseband,
    Math.round(edgePosition) - ENVELOPE_RADIUS_SAMPLES,
    2 * ENVELOPE_RADIUS_SAMPLES,
  );
  return measureEnvelope(window).dispersion >= MIN_ECHO_DISPERSION;
}
