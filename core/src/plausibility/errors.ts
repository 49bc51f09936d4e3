export const plausibilityErrors = {};
