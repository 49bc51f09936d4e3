export const areasApi = {};
