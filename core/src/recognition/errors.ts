export const recognitionErrors = {};
