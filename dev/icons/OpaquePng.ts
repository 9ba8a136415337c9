import initCanvasKit from 'canvaskit-wasm';
import { PNG } from 'pngjs';

import type { Shape, Viewport } from './Artwork';

const PNG_COLOR_TYPE_RGB = 2;

/** The App Store rejects an icon that has an alpha channel. */
export async function renderOpaquePng(
  shapes: Shape[],
  { inset, size }: Viewport,
  sizePixels: number,
): Promise<Buffer> {
  const { MakeSurface, Paint, PaintStyle, Path, StrokeCap, parseColorString } =
    await initCanvasKit();
  const surface = MakeSurface(sizePixels, sizePixels)!;
  const canvas = surface.getCanvas();
  canvas.scale(sizePixels / size, sizePixels / size);
  canvas.translate(-inset, -inset);

  for (const { pathData, color, strokeWidth } of shapes) {
    const paint = new Paint();
    paint.setAntiAlias(true);
    paint.setColor(parseColorString(color));
    if (strokeWidth) {
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(strokeWidth);
      paint.setStrokeCap(StrokeCap.Round);
    }
    canvas.drawPath(Path.MakeFromSVGString(pathData)!, paint);
  }

  const rgbaPng = Buffer.from(surface.makeImageSnapshot().encodeToBytes()!);
  return PNG.sync.write(PNG.sync.read(rgbaPng), {
    colorType: PNG_COLOR_TYPE_RGB,
  });
}
