import type { Context } from '../context.ts';

export const exportsRoutes = (_context: Context) => [];
