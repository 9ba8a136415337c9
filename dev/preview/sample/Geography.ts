import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';

import { createRandom, type Random } from '../../../test/signal/Random';

export const SAMPLE_LINE_COUNT = 1100;

export type Point = [x: number, y: number];

/** Rough sketches of North Atlantic coasts, as longitude,latitude pairs. */
const COASTS = [
  '-84,30 -82.7,28 -81,25.2 -80,26.5 -81.4,30.7 -79,33.3 -75.6,35.3 -76,37.2 -74,40.5 -70,41.7 -70.8,43 -67,44.8 -64.6,45.5 -66,43.7 -60,45.8 -64.5,46.4 -64.4,48.9 -69.8,47.9 -66.5,50.2 -60,50.3 -55.8,52.4 -57.5,54.5 -61.5,56.4 -64.5,60.3 -67.7,58.2 -70,61 -74,62.3 -78,62.3 -77,56.5 -79.5,54.5 -79.5,51.3 -84,55.3',
  '-59.3,47.7 -56,51.6 -56.5,49.8 -53.5,49.3 -52.8,46.8 -55.5,47.5 -59.3,47.7',
  '-74,67 -77.5,64.4 -72,63.6 -66,61.9 -64.5,63.6 -67,66.2 -63.6,65 -61.5,67',
  '-53.8,67 -51.7,64 -48.5,61.2 -43.8,59.8 -42,62.7 -40,65 -35,66.2 -33,67',
  '-22.6,63.9 -18.7,63.4 -13.6,65 -16,66.4 -20.8,65.6 -23,66.4 -24.2,65.5 -22,64.6 -22.6,63.9',
  '-5.6,50.1 1.3,51.1 1.6,52.8 0,53.4 -2.6,56 -1.9,57.6 -4,57.7 -3.1,58.6 -5.1,58.5 -5.8,56.2 -4.8,54.8 -3,53.5 -4.6,53.2 -5.1,51.8 -3,51.4 -5.6,50.1',
  '-10,51.7 -6.4,52.2 -5.6,54.5 -7.6,55.3 -10,54.1 -9.2,53.1 -10,51.7',
  '13,67 9.5,63.6 5,62 5.6,58.7 8,58.1 10.7,59.5 13,56',
  '10.5,57.7 8.2,56.7 8.7,53.8 4.9,53.1 3.4,51.4 0.1,49.5 -1.8,49.7 -1.6,48.6 -4.7,48.4 -1.2,46 -1.7,43.4 -8,43.7 -9.2,43 -8.7,41 -9.5,38.8 -8.9,37 -6.5,36.9 -5.6,36 -2.1,36.8 0.1,38.8 0,40 3.2,42 3.4,43.3 6.5,43.1 9,44.4 13,41.2',
  '-17,21 -14.6,26 -10.2,29.2 -9.3,32.4 -6.8,34.1 -5.8,35.7 -2,35.1 3,36.8 10.5,37.2 10.3,33.9 13,32.8',
];

/** Plate carrée, from 84° W to 12° E and from 22° N to 67° N. */
export function projectPosition(longitude: number, latitude: number): Point {
  return [
    ((longitude + 84) / 96) * LINE_WIDTH_PIXELS,
    ((67 - latitude) / 45) * SAMPLE_LINE_COUNT,
  ];
}

/** Inserts a displaced midpoint into each segment. */
function roughenLine(points: Point[], random: Random): Point[] {
  return points.flatMap(([x, y], index): Point[] => {
    if (index === 0) {
      return [[x, y]];
    }
    const [previousX, previousY] = points[index - 1];
    const displacement = random.nextUniform(-0.2, 0.2);
    const midpoint: Point = [
      (x + previousX) / 2 + (y - previousY) * displacement,
      (y + previousY) / 2 - (x - previousX) * displacement,
    ];
    return [midpoint, [x, y]];
  });
}

export function createCoastlines(): Point[][] {
  const random = createRandom(1);
  return COASTS.map(coast => {
    const points = coast.split(' ').map(pair => {
      const [longitude, latitude] = pair.split(',').map(Number);
      return projectPosition(longitude, latitude);
    });
    return roughenLine(
      roughenLine(roughenLine(points, random), random),
      random,
    );
  });
}
