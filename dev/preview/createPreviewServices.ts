import type { Services } from '../../src/services/Services';
import { browserAudio } from '../standIns/browserAudio';
import { BrowserDateTimePicker } from '../standIns/BrowserDateTimePicker';
import { browserFiles } from '../standIns/browserFiles';
import { BrowserGradient } from '../standIns/BrowserGradient';
import { createFakeNetwork } from '../standIns/fakeNetwork';
import { createFakeStorage } from '../standIns/fakeStorage';
import { createSimulatedLocation } from '../standIns/simulatedLocation';

export function createPreviewServices() {
  return {
    audio: browserAudio,
    files: browserFiles,
    haptics: { playFeedback() {} },
    keepAwake: { setEnabled() {} },
    locale: { getLanguageCodes: () => navigator.languages.map(tag => tag.replace(/-.*/, '')) },
    location: createSimulatedLocation(),
    network: createFakeNetwork(),
    server: {
      baseUrl: document.documentElement.dataset.serverUrl ?? null,
      fetch: fetch.bind(window),
      WebSocket,
    },
    storage: createFakeStorage(localStorage),
    DateTimePicker: BrowserDateTimePicker,
    Gradient: BrowserGradient,
  } satisfies Services;
}

export type PreviewServices = ReturnType<typeof createPreviewServices>;
