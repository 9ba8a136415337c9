import {
  FilterMode,
  MipmapMode,
  processUniforms,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';
import fc from 'fast-check';

import {
  CHART_SHADER,
  createUniforms,
  splitIntoRuns,
} from '@components/ChartView/ChartShader';
import { createTexture } from '@components/SkiaResources';
import { STRIP_LINE_COUNT } from '@picture/LineBuffer';
import { renderChart } from '@picture/Render';
import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { runInSlices } from '@utils/TimeSlicing';

import {
  createLineBuffer,
  drawPattern,
  serializePixels,
} from '../../test/Charts';

const STRIP_INDEX = 1;
const FIRST_LINE = STRIP_INDEX * STRIP_LINE_COUNT;
const ROW_COUNT = 6;
const lines = createLineBuffer(drawPattern(FIRST_LINE + ROW_COUNT));

/** Draws the strip at one screen pixel per chart pixel, with Skia's CPU backend. */
function drawStrip(options) {
  const texture = createTexture({
    width: LINE_WIDTH_PIXELS,
    height: ROW_COUNT,
    pixels: lines.getStrip(STRIP_INDEX),
  });
  const strip = texture.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Nearest,
    MipmapMode.None,
  );
  const surface = Skia.Surface.Make(LINE_WIDTH_PIXELS, ROW_COUNT);
  const canvas = surface.getCanvas();
  canvas.translate(0, -FIRST_LINE);
  for (const run of splitIntoRuns(options.alignment, STRIP_INDEX, ROW_COUNT)) {
    const uniforms = createUniforms(run, options);
    const paint = Skia.Paint();
    paint.setShader(
      CHART_SHADER.makeShaderWithChildren(
        processUniforms(CHART_SHADER, uniforms),
        [strip],
      ),
    );
    canvas.drawRect(
      Skia.XYWHRect(0, run.firstLine, LINE_WIDTH_PIXELS, run.lineCount),
      paint,
    );
  }
  return surface
    .makeImageSnapshot()
    .readPixels()
    .filter((_, index) => index % 4 === 0);
}

const slant = fc
  .integer({ min: -10000, max: 10000 })
  .map(tenths => tenths / 10);
const segment = fc.record({
  firstLine: fc.integer({ min: FIRST_LINE - 3, max: FIRST_LINE + ROW_COUNT }),
  offsetPixels: fc
    .integer({ min: -9000, max: 9000 })
    .map(tenths => tenths / 10),
  slantPerKLines: slant,
});
const renderOptions = fc.record({
  alignment: fc.array(segment, { maxLength: 1 }),
  startColumn: fc.nat(1808),
  slantPerKLines: slant,
  bwEnabled: fc.boolean(),
  bwThreshold: fc.nat(255),
  inverted: fc.boolean(),
  screenPixelSize: fc.constantFrom(0.5, 1),
  rotationDegrees: fc.constant(0),
});

test('the shader draws the same pixels as the PNG export', async () => {
  await fc.assert(
    fc.asyncProperty(renderOptions, async options => {
      const exported = await runInSlices(
        renderChart(lines, lines.lineCount, options),
      );

      const expected = exported.pixels.subarray(FIRST_LINE * LINE_WIDTH_PIXELS);
      expect(serializePixels([drawStrip(options)])).toBe(
        serializePixels([expected]),
      );
    }),
    { numRuns: 15, endOnFailure: true },
  );
});
