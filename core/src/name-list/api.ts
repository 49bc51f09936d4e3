export const nameListApi = {};
