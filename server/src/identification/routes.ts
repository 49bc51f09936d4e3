import type { Context } from '../context.ts';

export const identificationRoutes = (_context: Context) => [];
