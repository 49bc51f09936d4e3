export const hidingErrors = {};
