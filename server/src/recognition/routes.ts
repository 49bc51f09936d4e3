import type { Context } from '../context.ts';

export const recognitionRoutes = (_context: Context) => [];
