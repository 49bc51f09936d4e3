import { defineMessages } from '../language/messages.ts';

export const mapMessages = defineMessages({
  en: {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    pin: 'Position',
    keys: 'Arrow keys move the map, + and − zoom.',
    enterPlaces: 'Enter puts the pin in the middle.',
    enterOpens: 'Enter opens the marker nearest the middle.',
    twoFingers: 'Use two fingers to move the map',
    scrollWith: (key: string) => `Hold ${key} and scroll to zoom`,
  },
  da: {
    zoomIn: 'Zoom ind',
    zoomOut: 'Zoom ud',
    pin: 'Position',
    keys: 'Piletasterne flytter kortet, + og − zoomer.',
    enterPlaces: 'Enter sætter nålen i midten.',
    enterOpens: 'Enter åbner markøren nærmest midten.',
    twoFingers: 'Brug to fingre til at flytte kortet',
    scrollWith: (key) => `Hold ${key} nede, og rul for at zoome`,
  },
});
