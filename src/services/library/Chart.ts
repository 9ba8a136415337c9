import type { FaxImage } from '@appTypes/FaxImage';
import type { LineBuffer } from '@picture/LineBuffer';

import { Store } from '../Store';

/** A chart in memory, arriving or stored. Only the library changes it. */
export class Chart extends Store<FaxImage> {
  /** How many of `lines` are known to be in the raw file. */
  storedLineCount: number;

  constructor(
    record: FaxImage,
    readonly lines: LineBuffer,
  ) {
    super(record);
    this.storedLineCount = lines.lineCount;
  }

  appendLine(pixels: Uint8Array): void {
    this.lines.appendLine(pixels);
    this.setState({ lineCount: this.lines.lineCount });
  }

  updateRecord(changes: Partial<FaxImage>): void {
    this.setState(changes);
  }
}
