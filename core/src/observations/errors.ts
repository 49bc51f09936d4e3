export const observationsErrors = {
  species_required: { status: 400, en: 'Choose a species.', da: 'Vælg en art.' },
  species_unknown: {
    status: 400,
    en: 'The server does not know this species. Choose it again.',
    da: 'Serveren kender ikke denne art. Vælg den igen.',
  },
  category_required: { status: 400, en: 'Choose a category.', da: 'Vælg en kategori.' },
  date_invalid: {
    status: 400,
    en: 'Enter a real date and time, no earlier than 1800.',
    da: 'Skriv en gyldig dato og tid, tidligst år 1800.',
  },
  date_in_future: { status: 400, en: 'The date cannot be in the future.', da: 'Datoen må ikke ligge i fremtiden.' },
  position_required: {
    status: 400,
    en: 'Pick the position on the map, or type its coordinates.',
    da: 'Vælg stedet på kortet, eller skriv koordinaterne.',
  },
  position_incomplete: {
    status: 400,
    en: 'Give both latitude and longitude.',
    da: 'Angiv både breddegrad og længdegrad.',
  },
  outside_denmark: { status: 400, en: 'The position is outside Denmark.', da: 'Stedet ligger uden for Danmark.' },
  accuracy_invalid: {
    status: 400,
    en: 'The accuracy must be from 0 to 100,000 m.',
    da: 'Nøjagtigheden skal være fra 0 til 100.000 m.',
  },
  count_out_of_range: {
    status: 400,
    en: 'The count must be a whole number from 1 to 9999.',
    da: 'Antallet skal være et helt tal fra 1 til 9999.',
  },
  note_too_long: {
    status: 400,
    en: 'The note may have at most 1000 characters.',
    da: 'Noten må højst have 1000 tegn.',
  },
  wild_required: {
    status: 400,
    en: 'Only wild organisms may be reported. Confirm that this one is.',
    da: 'Kun vilde arter må indberettes. Bekræft, at fundet er vildt.',
  },
  too_many_photos: { status: 400, en: 'A find may have at most 5 photos.', da: 'Et fund kan højst have 5 fotos.' },
  photo_required: {
    status: 400,
    en: 'A find without a species needs at least one photo.',
    da: 'Et fund uden art skal have mindst ét foto.',
  },
  not_owner: { status: 403, en: 'Only the owner can change this find.', da: 'Kun ejeren kan ændre dette fund.' },
  stale_version: {
    status: 409,
    en: 'The find has been changed since you saw it.',
    da: 'Fundet er ændret, siden du så det.',
  },
  observation_deleted: { status: 410, en: 'This find has been deleted.', da: 'Fundet er slettet.' },
};
