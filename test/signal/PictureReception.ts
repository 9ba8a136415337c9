import type { Impairment } from '@appTypes/Pipeline';

import { receiveSegments, type ReceptionOptions } from './Reception';
import { createPictureSegment, type Picture } from './Segments';

export interface PictureReception {
  /** Without the automatic alignment, so that columns match the picture sent. */
  lines: Picture;
  /** Every impairment that was reported at some time. */
  impairments: Impairment[];
  finalImpairments: Impairment[];
}

/** Receives `picture` in manual mode, with no lead-in for the stages to adapt on. */
export function receivePicture(
  picture: Picture,
  options: ReceptionOptions,
): PictureReception {
  const { charts, events } = receiveSegments([createPictureSegment(picture)], {
    ...options,
    decoder: { mode: 'manual' },
  });
  const lastLineIndex = events.map(({ type }) => type).lastIndexOf('line');
  const reports = events
    .slice(0, lastLineIndex)
    .flatMap(event =>
      event.type === 'impairments' ? [event.impairments] : [],
    );
  return {
    lines: charts[0].rawLines,
    impairments: [...new Set(reports.flat())],
    finalImpairments: reports.at(-1) ?? [],
  };
}
