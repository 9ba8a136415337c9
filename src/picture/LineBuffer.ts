import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';

/** A strip is the unit of allocation and of texture upload: 113 kB. */
export const STRIP_LINE_COUNT = 64;

/** Raw 8-bit lines, held in strips so that appending has a constant cost. */
export class LineBuffer {
  private readonly strips: Uint8Array[] = [];
  private appendedLineCount = 0;

  get lineCount(): number {
    return this.appendedLineCount;
  }

  appendLine(pixels: Uint8Array): void {
    if (this.appendedLineCount % STRIP_LINE_COUNT === 0) {
      this.strips.push(new Uint8Array(STRIP_LINE_COUNT * LINE_WIDTH_PIXELS));
    }
    this.getLine(this.appendedLineCount).set(pixels);
    this.appendedLineCount++;
  }

  /** Returns a view of the line, not a copy. */
  getLine(lineIndex: number): Uint8Array {
    const strip = this.getStrip(Math.floor(lineIndex / STRIP_LINE_COUNT));
    const start = (lineIndex % STRIP_LINE_COUNT) * LINE_WIDTH_PIXELS;
    return strip.subarray(start, start + LINE_WIDTH_PIXELS);
  }

  /** Returns a whole strip; rows beyond `lineCount` are zero. */
  getStrip(stripIndex: number): Uint8Array {
    return this.strips[stripIndex];
  }
}
