import { writeFileSync } from 'node:fs';

import {
  ADAPTIVE_VIEWPORT,
  BACKGROUND_SHAPES,
  FOREGROUND_SHAPES,
  NOTIFICATION_SHAPES,
  NOTIFICATION_VIEWPORT,
  VISIBLE_VIEWPORT,
  type Shape,
  type Viewport,
} from './Artwork';
import { renderOpaquePng } from './OpaquePng';
import { formatVectorDrawable } from './VectorDrawable';

const IOS_ICON_PATH =
  'ios/Offing/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const IOS_ICON_SIZE_PIXELS = 1024;
const ICON_SHAPES = [...BACKGROUND_SHAPES, ...FOREGROUND_SHAPES];

function writeDrawable(name: string, shapes: Shape[], viewport: Viewport) {
  writeFileSync(
    `android/app/src/main/res/${name}.xml`,
    formatVectorDrawable(shapes, viewport),
  );
}

writeDrawable(
  'drawable/ic_launcher_background',
  BACKGROUND_SHAPES,
  ADAPTIVE_VIEWPORT,
);
writeDrawable(
  'drawable/ic_launcher_foreground',
  FOREGROUND_SHAPES,
  ADAPTIVE_VIEWPORT,
);
writeDrawable(
  'drawable/ic_notification',
  NOTIFICATION_SHAPES,
  NOTIFICATION_VIEWPORT,
);
// Android 7 has no adaptive icons.
writeDrawable('mipmap-anydpi/ic_launcher', ICON_SHAPES, VISIBLE_VIEWPORT);

renderOpaquePng(ICON_SHAPES, VISIBLE_VIEWPORT, IOS_ICON_SIZE_PIXELS).then(png =>
  writeFileSync(IOS_ICON_PATH, png),
);
