import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';
import boldFontUrl from '../../assets/fonts/Inter-Bold.ttf?url';
import mediumFontUrl from '../../assets/fonts/Inter-Medium.ttf?url';
import regularFontUrl from '../../assets/fonts/Inter-Regular.ttf?url';
import semiboldFontUrl from '../../assets/fonts/Inter-SemiBold.ttf?url';
import { FONT_FAMILIES } from '../../src/theme/metrics';
import { createPreviewServices } from './createPreviewServices';

const FONT_URLS = {
  MaterialDesignIcons: iconFontUrl,
  [FONT_FAMILIES.regular]: regularFontUrl,
  [FONT_FAMILIES.medium]: mediumFontUrl,
  [FONT_FAMILIES.semibold]: semiboldFontUrl,
  [FONT_FAMILIES.bold]: boldFontUrl,
};

async function loadFont([family, url]: [string, string]) {
  document.fonts.add(await new FontFace(family, `url(${url})`).load());
}

const [services] = await Promise.all([
  createPreviewServices(),
  LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  ...Object.entries(FONT_URLS).map(loadFont),
]);
window.previewServices = services;
window.configurePreview?.(services);
// Skia reads CanvasKit while its modules are evaluated, so the app is imported after loading it.
const { App } = await import('../../src/App');
createRoot(document.getElementById('root')!).render(<App services={services} />);
