export const nearbyApi = {};
