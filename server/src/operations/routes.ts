import type { Context } from '../context.ts';

export const operationsRoutes = (_context: Context) => [];
