import type { Context } from '../context.ts';

export const profileRoutes = (_context: Context) => [];
