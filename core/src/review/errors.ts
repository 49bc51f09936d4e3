export const reviewErrors = {};
