import type { AlignmentSegment, Corrections } from '@appTypes/FaxImage';
import { STRIP_LINE_COUNT } from '@picture/LineBuffer';
import { getUnroundedLineShift } from '@picture/LineShift';
import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { wrapUnsigned } from '@utils/Numbers';

import { compileShader } from '../SkiaResources';

/**
 * The GPU twin of `renderChart`. Zoomed out, a screen pixel takes 3 x 3 samples
 * so that thin lines survive; in B/W, three dark samples make it black.
 */
export const CHART_SHADER = compileShader(`
uniform shader strip;
uniform float firstLine;
uniform float lineCount;
uniform float wholeShift;
uniform float fractionShift;
uniform float shiftPerLine;
uniform float screenPixelSize;
uniform float inverted;
uniform float bwEnabled;
uniform float bwThreshold;

const float WIDTH = ${LINE_WIDTH_PIXELS};
const float STRIP_HEIGHT = ${STRIP_LINE_COUNT};

float readLevel(float2 position) {
  float row = clamp(floor(position.y) - firstLine, 0, lineCount - 1);
  float shift = wholeShift + floor(fractionShift + row * shiftPerLine);
  float column = clamp(floor(position.x), 0, WIDTH - 1) + shift;
  float2 texel = mod(float2(column, firstLine + row) + 0.5, float2(WIDTH, STRIP_HEIGHT));
  float level = floor(float(strip.eval(texel).r) * 255 + 0.5);
  return mix(level, 255 - level, inverted);
}

half4 main(float2 position) {
  if (screenPixelSize < 1) {
    float level = readLevel(position);
    return half4(half3(mix(level / 255, step(bwThreshold, level), bwEnabled)), 1);
  }
  float levelSum = 0;
  float whiteCount = 0;
  for (int y = -1; y <= 1; y++) {
    for (int x = -1; x <= 1; x++) {
      float level = readLevel(position + float2(x, y) * screenPixelSize / 3);
      levelSum += level;
      whiteCount += step(bwThreshold, level);
    }
  }
  float gray = mix(levelSum / (9 * 255), step(6.5, whiteCount), bwEnabled);
  return half4(half3(gray), 1);
}`);

/** Consecutive lines of one strip that share an alignment segment. */
export interface LineRun {
  firstLine: number;
  lineCount: number;
  segment: AlignmentSegment | undefined;
}

export interface ShaderOptions extends Corrections {
  /** The width of a screen pixel, in chart pixels. */
  screenPixelSize: number;
  inverted: boolean;
  bwEnabled: boolean;
  bwThreshold: number;
}

export function splitIntoRuns(
  alignment: AlignmentSegment[],
  stripIndex: number,
  stripLineCount: number,
): LineRun[] {
  const stripStart = stripIndex * STRIP_LINE_COUNT;
  const stripEnd = stripStart + stripLineCount;
  return [undefined, ...alignment]
    .map((segment, index) => {
      const firstLine = Math.max(stripStart, segment?.firstLine ?? 0);
      const endLine = Math.min(
        stripEnd,
        alignment[index]?.firstLine ?? stripEnd,
      );
      return { firstLine, lineCount: endLine - firstLine, segment };
    })
    .filter(run => run.lineCount > 0);
}

export function createUniforms(run: LineRun, options: ShaderOptions) {
  'worklet';
  const { firstLine, lineCount, segment } = run;
  const alignment = segment ? [segment] : [];
  const shift = getUnroundedLineShift(alignment, options, firstLine);
  return {
    firstLine,
    lineCount,
    // Split, because a 32-bit float cannot hold a large shift's fraction.
    wholeShift: wrapUnsigned(Math.floor(shift), LINE_WIDTH_PIXELS),
    fractionShift: shift - Math.floor(shift),
    shiftPerLine:
      getUnroundedLineShift(alignment, options, firstLine + 1) - shift,
    screenPixelSize: options.screenPixelSize,
    inverted: Number(options.inverted),
    bwEnabled: Number(options.bwEnabled),
    bwThreshold: options.bwThreshold,
  };
}
