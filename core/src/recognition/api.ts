export const recognitionApi = {};
