export const identificationErrors = {};
