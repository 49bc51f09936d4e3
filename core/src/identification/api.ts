export const identificationApi = {};
