export const atlasApi = {};
