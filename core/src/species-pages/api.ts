export const speciesPagesApi = {};
