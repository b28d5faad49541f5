import { defineMessages } from '../defineMessages';

export const mapMessages = defineMessages({
  en: {
    credit: '© OpenStreetMap',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    myPosition: 'My position',
  },
  ar: {
    credit: '© OpenStreetMap',
    zoomIn: 'تكبير',
    zoomOut: 'تصغير',
    myPosition: 'موقعي',
  },
});
