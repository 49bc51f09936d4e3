import * as v from 'valibot';
import { route } from '../api/route.ts';
import { listOf, pageQuery, wholeNumber } from '../api/schemas.ts';
import { Notice } from './notice.ts';

/** The count stops here. */
export const MAX_UNREAD_COUNT = 100;

export const inboxApi = {
  list: route({
    method: 'GET',
    path: '/inbox',
    summary: 'Your notices, the newest first',
    access: 'member',
    query: v.object(pageQuery),
    response: listOf(Notice),
  }),
  unread: route({
    method: 'GET',
    path: '/inbox/unread',
    summary: `How many of your notices are unread, up to ${MAX_UNREAD_COUNT}`,
    access: 'member',
    response: v.object({ count: v.number() }),
  }),
  markRead: route({
    method: 'POST',
    path: '/inbox/read',
    summary: 'Mark your notices as read, up to and including a number',
    access: 'member',
    body: v.object({ through: wholeNumber(1, 2 ** 31 - 1) }),
  }),
};
