export const profileApi = {};
