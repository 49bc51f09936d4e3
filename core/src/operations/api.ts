export const operationsApi = {};
