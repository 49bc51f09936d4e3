import type { Context } from '../context.ts';

export const hidingRoutes = (_context: Context) => [];
