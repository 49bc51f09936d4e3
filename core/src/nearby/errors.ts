export const nearbyErrors = {
  radius_out_of_range: {
    status: 400,
    en: 'The radius must be a whole number of metres from 100 to 5000.',
    da: 'Radius skal være et helt antal meter fra 100 til 5000.',
  },
  days_out_of_range: {
    status: 400,
    en: 'The number of days must be a whole number from 0 to 30.',
    da: 'Antallet af dage skal være et helt tal fra 0 til 30.',
  },

  too_many_to_list: {
    status: 400,
    en: 'There are too many finds here to list. Zoom in on a smaller part of the map.',
    da: 'Her er for mange fund til en liste. Zoom ind på en mindre del af kortet.',
  },
};
