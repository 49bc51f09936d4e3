export const reviewApi = {};
