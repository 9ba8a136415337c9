import type { Point } from './Geography';

export type Context = OffscreenCanvasRenderingContext2D;

export function drawLine(context: Context, points: number[][], width: number) {
  context.lineWidth = width;
  context.beginPath();
  points.forEach(([x, y]) => context.lineTo(x, y));
  context.stroke();
}

/** Draws centered text on a patch of blank paper. */
export function drawLabel(
  context: Context,
  text: string,
  [x, y]: Point,
  { size = 22, hasFrame = false } = {},
) {
  context.font = `bold ${size}px sans-serif`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  const padding = hasFrame ? 16 : 2;
  const width = context.measureText(text).width + padding;
  const height = size + padding;
  context.fillStyle = 'white';
  context.fillRect(x - width / 2, y - height / 2, width, height);
  context.fillStyle = 'black';
  context.fillText(text, x, y + 1);
  if (hasFrame) {
    context.lineWidth = 3;
    context.strokeRect(x - width / 2, y - height / 2, width, height);
  }
}
