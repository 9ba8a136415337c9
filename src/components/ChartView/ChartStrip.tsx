import {
  FilterMode,
  ImageShader,
  MipmapMode,
  Rect,
  Shader,
  type SkImage,
} from '@shopify/react-native-skia';
import { memo, useEffect, useMemo } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { AlignmentSegment } from '@appTypes/FaxImage';
import type { LineBuffer } from '@picture/LineBuffer';
import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';

import { createTexture, releaseTexture } from '../SkiaResources';
import {
  CHART_SHADER,
  createUniforms,
  splitIntoRuns,
  type LineRun,
  type ShaderOptions,
} from './ChartShader';

const NEAREST_SAMPLING = {
  filter: FilterMode.Nearest,
  mipmap: MipmapMode.None,
};

interface RunRectProps {
  run: LineRun;
  texture: SkImage | null;
  options: DerivedValue<ShaderOptions>;
}

function RunRect({ run, texture, options }: RunRectProps) {
  const uniforms = useDerivedValue(() => createUniforms(run, options.get()));
  return (
    <Rect
      x={0}
      y={run.firstLine}
      width={LINE_WIDTH_PIXELS}
      height={run.lineCount}
      antiAlias={false}
    >
      <Shader source={CHART_SHADER} uniforms={uniforms}>
        <ImageShader
          image={texture}
          tx="clamp"
          ty="clamp"
          sampling={NEAREST_SAMPLING}
        />
      </Shader>
    </Rect>
  );
}

interface ChartStripProps {
  lines: LineBuffer;
  stripIndex: number;
  lineCount: number;
  alignment: AlignmentSegment[];
  options: DerivedValue<ShaderOptions>;
}

function ChartStrip({
  lines,
  stripIndex,
  lineCount,
  alignment,
  options,
}: ChartStripProps) {
  const texture = useMemo(
    () =>
      createTexture({
        width: LINE_WIDTH_PIXELS,
        height: lineCount,
        pixels: lines.getStrip(stripIndex),
      }),
    [lines, stripIndex, lineCount],
  );
  useEffect(() => () => releaseTexture(texture), [texture]);

  return splitIntoRuns(alignment, stripIndex, lineCount).map(run => (
    <RunRect
      key={run.firstLine}
      run={run}
      texture={texture}
      options={options}
    />
  ));
}

/** Memoized, so that a new line renders and uploads only the last strip. */
export default memo(ChartStrip);
