import type { Context } from '../context.ts';

export const inboxRoutes = (_context: Context) => [];
