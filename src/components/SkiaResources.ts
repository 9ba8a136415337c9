import {
  AlphaType,
  ColorType,
  Skia,
  type SkImage,
  type SkRuntimeEffect,
} from '@shopify/react-native-skia';

import type { GrayImage } from '@picture/GrayImage';

/** The render thread may still draw an image just after it was replaced. */
const DISPOSE_DELAY_MS = 2000;

export function compileShader(source: string): SkRuntimeEffect {
  const effect = Skia.RuntimeEffect.Make(source);
  if (!effect) {
    throw new Error('Skia could not compile the runtime shader');
  }
  return effect;
}

/** Copies the pixels. They must start their buffer: Skia ignores `byteOffset`. */
export function createTexture({ width, height, pixels }: GrayImage) {
  const data = Skia.Data.fromBytes(pixels);
  const texture = Skia.Image.MakeImage(
    { width, height, colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque },
    data,
    width,
  );
  data.dispose();
  return texture;
}

export function releaseTexture(texture: SkImage | null): void {
  setTimeout(() => texture?.dispose(), DISPOSE_DELAY_MS);
}
