import type { Context } from '../context.ts';

export const reviewRoutes = (_context: Context) => [];
