export const atlasErrors = {};
