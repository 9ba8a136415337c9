export type ReceiveMode = 'manual' | 'auto';

export type EndReason =
  | 'stopTone'
  | 'user'
  | 'maxLines'
  | 'timer'
  | 'interrupted'
  /** The next transmission began before a stop tone was detected. */
  | 'nextChart'
  /** The station was absent for two minutes. */
  | 'signalLost';

/**
 * Automatic alignment from `firstLine` up to the next segment. Line n is shifted
 * by `offsetPixels + (n - firstLine) * slantPerKLines / 1000`.
 */
export interface AlignmentSegment {
  firstLine: number;
  offsetPixels: number;
  slantPerKLines: number;
}

/** The user's corrections, applied on top of the automatic alignment. */
export interface Corrections {
  startColumn: number;
  slantPerKLines: number;
}

export type RotationDegrees = 0 | 90 | 180 | 270;

/** Everything that turns raw lines into the displayed or exported picture. */
export interface RenderOptions extends Corrections {
  /** Sorted by `firstLine`. Lines before the first segment are not shifted. */
  alignment: AlignmentSegment[];
  bwEnabled: boolean;
  bwThreshold: number;
  /** Applied before the threshold. */
  inverted: boolean;
  /** Clockwise, applied last. */
  rotationDegrees: RotationDegrees;
}

/** Only `saved` charts are in History; `deleted` marks a pending deletion. */
export type ChartStatus = 'unsaved' | 'saved' | 'deleted';

export interface FaxImage extends RenderOptions {
  id: string;
  status: ChartStatus;
  createdAt: string;
  finishedAt: string | null;
  title: string;
  mode: ReceiveMode;
  lpm: number;
  ioc: number;
  lineWidth: number;
  lineCount: number;
  /** File names are relative: the iOS container path changes on update. */
  rawFileUri: string;
  /** Null until the file has been encoded. */
  pngUri: string | null;
  thumbUri: string | null;
  /** Null while the chart is being received. */
  endReason: EndReason | null;
  /** Set in auto mode when no phasing pulse located the line start. */
  needsAlignment: boolean;
  timerId: string | null;
  frequencyNote: string;
}
