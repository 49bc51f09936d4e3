import type { Context } from '../context.ts';

export const nameListRoutes = (_context: Context) => [];
