import type { Context } from '../context.ts';

export const plausibilityRoutes = (_context: Context) => [];
