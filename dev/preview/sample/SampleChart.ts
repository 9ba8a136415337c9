import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';

import { drawPicture } from '../../../test/signal/Pictures';
import type { Picture } from '../../../test/signal/Segments';
import { drawLabel, drawLine, type Context } from './Drawing';
import {
  createCoastlines,
  projectPosition,
  SAMPLE_LINE_COUNT,
} from './Geography';
import { drawWeather } from './Weather';

const MARGIN_PIXELS = 18;

function drawGraticule(context: Context) {
  for (let longitude = -80; longitude <= 10; longitude += 10) {
    drawLine(
      context,
      [projectPosition(longitude, 90), projectPosition(longitude, 0)],
      1.3,
    );
    const label = `${Math.abs(longitude)}${longitude < 0 ? 'W' : 'E'}`;
    drawLabel(context, label, projectPosition(longitude, 23), { size: 20 });
  }
  for (let latitude = 30; latitude <= 60; latitude += 10) {
    drawLine(
      context,
      [projectPosition(-90, latitude), projectPosition(20, latitude)],
      1.3,
    );
    drawLabel(context, `${latitude}N`, projectPosition(7.5, latitude), {
      size: 20,
    });
  }
}

/** Draws an invented North Atlantic surface analysis. */
export function drawSampleChart(): Picture {
  const [width, height] = [LINE_WIDTH_PIXELS, SAMPLE_LINE_COUNT];
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  })!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.fillStyle = 'black';
  context.lineJoin = 'round';

  drawGraticule(context);
  createCoastlines().forEach(coastline => drawLine(context, coastline, 3.5));
  drawWeather(context);
  drawLabel(context, 'ATLANTIC SURFACE ANALYSIS', [330, 44], {
    size: 34,
    hasFrame: true,
  });
  drawLabel(context, 'SAMPLE - NOT FOR NAVIGATION', [width / 2, 1000], {
    size: 40,
    hasFrame: true,
  });
  context.fillRect(0, 0, MARGIN_PIXELS, height);
  context.fillRect(width - MARGIN_PIXELS, 0, MARGIN_PIXELS, height);

  const { data } = context.getImageData(0, 0, width, height);
  return drawPicture(
    height,
    (column, lineIndex) => data[4 * (lineIndex * width + column)],
  );
}
