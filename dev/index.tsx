import { WithSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

// Skia reads CanvasKit when it is imported, so the app is imported after CanvasKit has loaded.
function PreviewLoader(): ReactElement {
  return (
    <WithSkiaWeb
      opts={{ locateFile: () => canvasKitUrl }}
      getComponent={async () => ({ default: (await import('./Preview')).Preview })}
    />
  );
}

registerRootComponent(PreviewLoader);
