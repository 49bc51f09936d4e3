import { defineMessages } from '../language/messages.ts';

export const photoMessages = defineMessages({
  en: {
    required: 'Others need at least one photo to help.',
    photos: 'Photos',
    photo: (number: number, total: number) => `Photo ${number} of ${total}`,
    remove: (number: number) => `Remove photo ${number}`,
    camera: 'Camera',
    library: 'Photo library',
    cameraDenied:
      'Feltbog may not use the camera. Allow it in the device’s settings, or choose from the photo library.',
    storageFull: 'The photo could not be stored on this device. Free some space and try again.',
    previous: 'Previous',
    next: 'Next',
  },
  da: {
    required: 'Andre skal bruge mindst ét foto for at kunne hjælpe.',
    photos: 'Fotos',
    photo: (number, total) => `Foto ${number} af ${total}`,
    remove: (number) => `Fjern foto ${number}`,
    camera: 'Kamera',
    library: 'Fotobibliotek',
    cameraDenied:
      'Feltbog har ikke adgang til kameraet. Giv adgang i enhedens indstillinger, eller vælg fra fotobiblioteket.',
    storageFull: 'Fotoet kunne ikke gemmes på enheden. Frigør noget plads, og prøv igen.',
    previous: 'Forrige',
    next: 'Næste',
  },
});
