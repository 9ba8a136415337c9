import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';

import { createPreview } from './Preview';

async function main() {
  const [preview] = await Promise.all([
    createPreview(),
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  ]);
  // Skia must be loaded before any module that imports it.
  const { default: App } = await import('@app/index');

  window.preview = preview;
  window.parent.dispatchEvent(new CustomEvent('preview', { detail: preview }));
  createRoot(document.getElementById('root')!).render(
    <App services={preview.services} />,
  );
}

main();
