// expo installs the chunk loader that import() needs.
import 'expo';
import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

import { showPhoneFrame, showStartupError } from './page';
import { ParameterError } from './parameter-error';

const MAXIMUM_PHONE_WIDTH_PIXELS = 500;

async function loadPreview(): Promise<void> {
  await LoadSkiaWeb({
    locateFile: () => Asset.fromModule(canvasKitWasm).uri,
  });
  // Skia reads CanvasKit when it is imported, so the app is imported only after that has loaded.
  const { startPreview } = await import('./preview');
  await startPreview();
}

const isFramed = window.parent !== window;
if (!isFramed && window.innerWidth > MAXIMUM_PHONE_WIDTH_PIXELS) {
  showPhoneFrame();
} else {
  document.body.classList.toggle('framed', isFramed);
  loadPreview().catch((error: Error) => {
    showStartupError(error);
    if (!(error instanceof ParameterError)) {
      throw error;
    }
  });
}
