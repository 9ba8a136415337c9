import CRC32 from 'crc-32';
import sanitizeFileName from 'sanitize-filename';

import type { FaxImage } from '@appTypes/FaxImage';
import { formatLocalTime } from '@utils/Dates';

/** A record field that names a file rendered from the raw lines. */
export type RenditionField = 'thumbUri' | 'pngUri';

/** The thumbnail comes first because it is quick and History shows it. */
export const RENDITION_FIELDS: RenditionField[] = ['thumbUri', 'pngUri'];

const RENDITION_EXTENSIONS = { thumbUri: 'thumb.png', pngUri: 'png' };
/** At four UTF-8 bytes each, the whole name stays under 255 bytes. */
const MAX_SHARED_TITLE_CHARACTERS = 56;

export function getRawFileName(chartId: string): string {
  return `${chartId}.raw`;
}

export function getChartId(fileName: string): string {
  return fileName.split('.')[0];
}

/**
 * The name holds a checksum of all that affects the picture, so the record alone
 * tells whether a rendition is current, and image caches never serve an old one.
 */
export function getRenditionFileName(
  record: FaxImage,
  field: RenditionField,
): string {
  const checksum = CRC32.str(
    JSON.stringify([
      record.lineCount,
      record.alignment.map(segment => [
        segment.firstLine,
        segment.offsetPixels,
        segment.slantPerKLines,
      ]),
      record.startColumn,
      record.slantPerKLines,
      record.bwEnabled && record.bwThreshold,
      record.inverted,
      record.rotationDegrees,
    ]),
  );
  return `${record.id}.${(checksum >>> 0).toString(16)}.${RENDITION_EXTENSIONS[field]}`;
}

export function getOutdatedRenditions(record: FaxImage): RenditionField[] {
  return RENDITION_FIELDS.filter(
    field => record[field] !== getRenditionFileName(record, field),
  );
}

/** Returns the title and reception time as a name that is safe in a file URL. */
export function getSharedFileName({ title, createdAt }: FaxImage): string {
  const timestamp = formatLocalTime(createdAt, 'yyyy-MM-dd-HHmm');
  const safeTitle = Array.from(sanitizeFileName(title))
    .slice(0, MAX_SHARED_TITLE_CHARACTERS)
    .join('');
  const words = safeTitle.split(/[\s#%.]+/).filter(Boolean);
  if (!words.join('-').endsWith(timestamp)) {
    words.push(timestamp);
  }
  return `${words.join('-')}.png`;
}
