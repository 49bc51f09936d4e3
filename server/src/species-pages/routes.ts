import type { Context } from '../context.ts';

export const speciesPagesRoutes = (_context: Context) => [];
