import type { Context } from '../context.ts';

export const areasRoutes = (_context: Context) => [];
