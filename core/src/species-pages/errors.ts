export const speciesPagesErrors = {};
