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
import { useServices } from '@components/hooks/useServices';
import {
  compileShader,
  createTexture,
  releaseTexture,
} from '@components/SkiaResources';
import { useSpectrumFrames } from '@components/Spectrum/useSpectrumFrames';
import { WATERFALL_SECONDS } from '@services/tuning/TuningService';
import { COLORS, RADIUS, SPACING } from '@utils/Theme';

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

export default function Waterfall({ height }: WaterfallProps) {
  const [size, handleLayout] = useLayoutSize();
  const { waterfall } = useServices().tuning;
  const [initialTexture] = useState(() => createTexture(waterfall));
  const texture = useSharedValue(initialTexture);
  // Reading the shared value from this thread would wait for the UI thread.
  const latestTexture = useRef(initialTexture);

  useSpectrumFrames(() => {
    releaseTexture(latestTexture.current);
    latestTexture.current = createTexture(waterfall);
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
        {WATERFALL_SECONDS} s ago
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
