import { defineMessages } from '../language/messages.ts';

export const mapMessages = defineMessages({
  en: {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    pin: 'Position',
    twoFingers: 'Use two fingers to move the map',
    scrollWith: (key: string) => `Hold ${key} and scroll to zoom`,
  },
  da: {
    zoomIn: 'Zoom ind',
    zoomOut: 'Zoom ud',
    pin: 'Position',
    twoFingers: 'Brug to fingre til at flytte kortet',
    scrollWith: (key) => `Hold ${key} nede, og rul for at zoome`,
  },
});
