import { route } from '../api/route.ts';

export const nameListApi = {
  download: route({
    method: 'GET',
    path: '/name-list',
    summary: 'Every species name, packed for searching on a device. GET /installation tells when its version changes',
    access: 'anyone',
    download: 'application/json',
  }),
};
