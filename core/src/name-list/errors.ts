export const nameListErrors = {};
