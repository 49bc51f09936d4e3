export const nearbyErrors = {};
