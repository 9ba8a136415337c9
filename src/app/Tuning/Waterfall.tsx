import {
  Canvas,
  Fill,
  ImageShader,
  Shader,
  Skia,
} from '@shopify/react-native-skia';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import AppText from '@components/AppText';
import { useLayoutSize } from '@components/hooks/useLayoutSize';
import {
  compileShader,
  createTexture,
  releaseTexture,
} from '@components/SkiaResources';
import { useSpectrumFrames } from '@components/Spectrum/useSpectrumFrames';
import { createGrayImage } from '@picture/GrayImage';
import { FRAME_RATE_HZ, TRACE_POINT_COUNT } from '@spectrum/TraceFormat';
import { MAX_GRAY_LEVEL } from '@utils/FaxFormat';
import { COLORS, RADIUS, SPACING } from '@utils/Theme';

const HISTORY_SECONDS = 20;

const PALETTE_SHADER = compileShader(`
uniform shader levels;
uniform float4 colors[4];

half4 main(float2 position) {
  float level = levels.eval(position).r;
  float4 color = mix(colors[0], colors[1], smoothstep(0.05, 0.4, level));
  color = mix(color, colors[2], smoothstep(0.3, 0.8, level));
  return half4(mix(color, colors[3], smoothstep(0.75, 1.0, level)));
}`);
const PALETTE_UNIFORMS = {
  colors: COLORS.WATERFALL.flatMap(color => Array.from(Skia.Color(color))),
};

interface WaterfallProps {
  height: number;
}

/** The recent traces as rows of brightness, newest on top. */
export default function Waterfall({ height }: WaterfallProps) {
  const [size, handleLayout] = useLayoutSize();
  const [rows] = useState(() =>
    createGrayImage(TRACE_POINT_COUNT, HISTORY_SECONDS * FRAME_RATE_HZ),
  );
  const [blankTexture] = useState(() => createTexture(rows));
  const texture = useSharedValue(blankTexture);
  // Reading the shared value from this thread would wait for the UI thread.
  const latestTexture = useRef(blankTexture);

  useSpectrumFrames(({ trace }) => {
    rows.pixels.set(
      rows.pixels.subarray(0, -TRACE_POINT_COUNT),
      TRACE_POINT_COUNT,
    );
    rows.pixels.set(
      trace.heights.map(level => Math.min(level, 1) * MAX_GRAY_LEVEL),
    );
    releaseTexture(latestTexture.current);
    latestTexture.current = createTexture(rows);
    texture.set(latestTexture.current);
  });
  useEffect(() => () => releaseTexture(latestTexture.current), []);

  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={[styles.waterfall, { height }]}
    >
      {size && (
        <Canvas style={StyleSheet.absoluteFill}>
          <Fill>
            <Shader source={PALETTE_SHADER} uniforms={PALETTE_UNIFORMS}>
              <ImageShader
                image={texture}
                fit="fill"
                rect={{ x: 0, y: 0, ...size }}
              />
            </Shader>
          </Fill>
        </Canvas>
      )}
      <AppText variant="axis" tone="quiet" isCompact style={styles.age}>
        {HISTORY_SECONDS} s ago
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  waterfall: {
    overflow: 'hidden',
    borderRadius: RADIUS.SMALL,
    backgroundColor: COLORS.BACKGROUND.BOTTOM,
  },
  age: { position: 'absolute', left: SPACING.S, bottom: SPACING.XS },
});
