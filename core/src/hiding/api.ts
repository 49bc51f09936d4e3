export const hidingApi = {};
