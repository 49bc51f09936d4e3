export const plausibilityApi = {};
