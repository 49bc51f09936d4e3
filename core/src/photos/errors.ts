export const photosErrors = {
  photo_unreadable: {
    status: 400,
    en: 'This file is not a photo that can be read. Use JPEG or PNG.',
    da: 'Filen er ikke et foto, der kan læses. Brug JPEG eller PNG.',
  },
  photo_missing: {
    status: 400,
    en: 'A photo has not been uploaded, or belongs to another find.',
    da: 'Et foto er ikke uploadet eller hører til et andet fund.',
  },
  photo_too_large: { status: 413, en: 'A photo may be at most 5 MB.', da: 'Et foto må højst fylde 5 MB.' },
  photo_too_many_pixels: {
    status: 413,
    en: 'A photo may have at most 50 megapixels.',
    da: 'Et foto må højst have 50 megapixel.',
  },
  photo_heic: {
    status: 415,
    en: 'HEIC photos cannot be read here. Export the photo as JPEG, or add it from the phone app or Safari.',
    da: 'HEIC-fotos kan ikke læses her. Eksportér fotoet som JPEG, eller tilføj det fra appen eller Safari.',
  },
};
