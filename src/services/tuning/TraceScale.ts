/** The narrowest range shown, so that plain noise stays a low band. */
const MIN_SPAN_DB = 40;
/** The widest range shown, so that a very clean signal keeps its detail. */
const MAX_SPAN_DB = 70;
const HEADROOM_DB = 6;
const FLOOR_MARGIN_DB = 14;
/** Smaller changes of the signal leave the scale alone, which prevents pumping. */
const DEAD_BAND_DB = 5;
/** The share of a larger change that is followed per frame: about 2 s in all. */
const FOLLOW_RATE = 0.05;

export interface ScaledTrace {
  /** 0 at `floorDb` and 1 at `floorDb + spanDb`. */
  heights: number[];
  floorDb: number;
  spanDb: number;
}

function followTarget(currentDb: number, targetDb: number): number {
  const errorDb = targetDb - currentDb;
  return Math.abs(errorDb) > DEAD_BAND_DB
    ? currentDb + FOLLOW_RATE * errorDb
    : currentDb;
}

/** A self-ranging dB scale for the trace and the waterfall. */
export class TraceScale {
  private range: { floorDb: number; ceilingDb: number } | null = null;

  scaleTrace(traceDb: Float32Array): ScaledTrace {
    const { floorDb, ceilingDb } = this.updateRange(traceDb);
    const spanDb = ceilingDb - floorDb;
    const heights = Array.from(
      traceDb,
      levelDb => (levelDb - floorDb) / spanDb,
    );
    return { heights, floorDb, spanDb };
  }

  private updateRange(traceDb: Float32Array) {
    let peakDb = -Infinity;
    let sumDb = 0;
    for (let index = 0; index < traceDb.length; index++) {
      peakDb = traceDb[index] > peakDb ? traceDb[index] : peakDb;
      sumDb += traceDb[index];
    }
    const floorDb = Math.max(
      sumDb / traceDb.length - FLOOR_MARGIN_DB,
      peakDb - MAX_SPAN_DB,
    );
    const ceilingDb = Math.max(peakDb + HEADROOM_DB, floorDb + MIN_SPAN_DB);
    const previous = this.range ?? { floorDb, ceilingDb };

    const nextFloorDb = followTarget(previous.floorDb, floorDb);
    // The ceiling rises at once, as a clipped peak would hide the frequency.
    const nextCeilingDb =
      peakDb + HEADROOM_DB / 2 > previous.ceilingDb
        ? ceilingDb
        : followTarget(previous.ceilingDb, ceilingDb);
    this.range = { floorDb: nextFloorDb, ceilingDb: nextCeilingDb };
    return this.range;
  }
}
