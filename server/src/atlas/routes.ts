import type { Context } from '../context.ts';

export const atlasRoutes = (_context: Context) => [];
