import type { Context } from '../context.ts';

export const moderationRoutes = (_context: Context) => [];
