import { contours } from 'd3-contour';

import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';

import { drawLabel, drawLine, type Context } from './Drawing';
import { SAMPLE_LINE_COUNT, type Point } from './Geography';

const GRID_STEP_PIXELS = 10;
const ISOBAR_STEP_HPA = 4;
const FRONT_SYMBOL_SPACING_PIXELS = 62;

/** Invented weather: positions and radii are in chart pixels. */
const PRESSURE_SYSTEMS = [
  { x: 980, y: 330, radius: 250, anomalyHpa: -42 },
  { x: 400, y: 660, radius: 160, anomalyHpa: -17 },
  { x: 1230, y: 840, radius: 380, anomalyHpa: 17 },
  { x: 210, y: 290, radius: 260, anomalyHpa: 15 },
  { x: 1690, y: 420, radius: 220, anomalyHpa: 9 },
];

/** Each front is a quadratic curve: start, control point and end. */
const FRONTS: { kind: 'cold' | 'warm' | 'occluded'; curve: Point[] }[] = [
  {
    kind: 'occluded',
    curve: [
      [1020, 290],
      [1160, 310],
      [1150, 480],
    ],
  },
  {
    kind: 'warm',
    curve: [
      [1150, 480],
      [1290, 520],
      [1340, 650],
    ],
  },
  {
    kind: 'cold',
    curve: [
      [1150, 480],
      [1060, 760],
      [700, 770],
    ],
  },
  {
    kind: 'warm',
    curve: [
      [445, 665],
      [600, 660],
      [700, 770],
    ],
  },
  {
    kind: 'cold',
    curve: [
      [420, 725],
      [380, 880],
      [170, 960],
    ],
  },
];

function getPressure(x: number, y: number): number {
  return PRESSURE_SYSTEMS.reduce(
    (pressureHpa, system) => {
      const distance = Math.hypot(x - system.x, 1.15 * (y - system.y));
      return (
        pressureHpa +
        system.anomalyHpa * Math.exp(-((distance / system.radius) ** 1.7))
      );
    },
    1013 + 1.3 * Math.sin(x / 130 + y / 170) + Math.sin(y / 90 - x / 260),
  );
}

function drawIsobars(context: Context) {
  // The grid overhangs the chart, which hides the contours along its border.
  const columnCount = Math.ceil(LINE_WIDTH_PIXELS / GRID_STEP_PIXELS) + 2;
  const rowCount = SAMPLE_LINE_COUNT / GRID_STEP_PIXELS + 2;
  const pressures = Array.from({ length: columnCount * rowCount }, (_, index) =>
    getPressure(
      (index % columnCount) * GRID_STEP_PIXELS,
      Math.floor(index / columnCount) * GRID_STEP_PIXELS,
    ),
  );
  const generator = contours().size([columnCount, rowCount]);
  for (let levelHpa = 976; levelHpa <= 1028; levelHpa += ISOBAR_STEP_HPA) {
    for (const ring of generator
      .contour(pressures, levelHpa)
      .coordinates.flat()) {
      const points = ring.map(([column, row]): Point => [
        (column - 0.5) * GRID_STEP_PIXELS,
        (row - 0.5) * GRID_STEP_PIXELS,
      ]);
      drawLine(context, points, 2.5);
      if (levelHpa % (2 * ISOBAR_STEP_HPA) === 0) {
        drawLabel(
          context,
          String(levelHpa),
          points[Math.floor(points.length * 0.45)],
        );
      }
    }
  }
}

function getCurvePoint([start, control, end]: Point[], share: number): Point {
  const blend = (axis: number) =>
    (1 - share) ** 2 * start[axis] +
    2 * share * (1 - share) * control[axis] +
    share ** 2 * end[axis];
  return [blend(0), blend(1)];
}

function drawFront(context: Context, { kind, curve }: (typeof FRONTS)[number]) {
  const [start, control, end] = curve;
  context.lineWidth = 6;
  context.stroke(new Path2D(`M${start}Q${control} ${end}`));

  const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
  const symbolCount = Math.round(length / FRONT_SYMBOL_SPACING_PIXELS);
  for (let index = 0; index < symbolCount; index++) {
    const share = (index + 0.5) / symbolCount;
    const [x, y] = getCurvePoint(curve, share);
    const [nextX, nextY] = getCurvePoint(curve, share + 0.01);
    const isTriangle =
      kind === 'cold' || (kind === 'occluded' && index % 2 === 0);
    context.save();
    context.translate(x, y);
    context.rotate(Math.atan2(nextY - y, nextX - x));
    context.fill(
      new Path2D(
        isTriangle ? 'M-15 0L0 -24L15 0Z' : 'M-15 0A15 17 0 0 1 15 0Z',
      ),
    );
    context.restore();
  }
}

export function drawWeather(context: Context) {
  drawIsobars(context);
  FRONTS.forEach(front => drawFront(context, front));
  for (const { x, y, anomalyHpa } of PRESSURE_SYSTEMS) {
    drawLabel(context, anomalyHpa < 0 ? 'L' : 'H', [x, y - 12], { size: 58 });
    drawLabel(context, getPressure(x, y).toFixed(0), [x, y + 30], { size: 28 });
  }
  drawLabel(context, 'STORM', [930, 560], { size: 28, hasFrame: true });
  drawLabel(context, 'DVLPG GALE', [570, 860], { size: 28, hasFrame: true });
}
