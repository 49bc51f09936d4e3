export const operationsErrors = {};
