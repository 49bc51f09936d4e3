export const areasErrors = {};
