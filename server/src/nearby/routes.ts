import type { Context } from '../context.ts';

export const nearbyRoutes = (_context: Context) => [];
