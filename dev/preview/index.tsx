import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import type { AppStore } from '../../src/store/createAppStore';
import { openAppStore } from '../../src/store/openAppStore';
import { PreviewControls } from '../controls/PreviewControls';
import { createPreviewServices, type PreviewServices } from './createPreviewServices';
import { loadCanvasKit } from './loadCanvasKit';
import { loadFonts } from './loadFonts';
import { PreviewRoot } from './PreviewRoot';

declare global {
  interface Window {
    /** The end-to-end tests' handle on the stand-ins and the store. */
    preview: { services: PreviewServices; store: AppStore };
  }
}

async function startPreview(): Promise<void> {
  const services = createPreviewServices();
  const storePromise = openAppStore(services);
  const [store] = await Promise.all([storePromise, loadFonts(), loadCanvasKit()]);
  window.preview = { services, store };

  AppRegistry.registerComponent('Preview', () => () => (
    <PreviewRoot store={store}>
      <App services={services} storePromise={storePromise} />
    </PreviewRoot>
  ));
  AppRegistry.runApplication('Preview', { rootTag: document.getElementById('root') });

  const controlsElement = window.parent.document.getElementById('controls');
  if (controlsElement) createRoot(controlsElement).render(<PreviewControls services={services} />);
}

void startPreview();
