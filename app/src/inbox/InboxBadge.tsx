import type { ReactNode } from 'react';

export const InboxBadge = (): ReactNode => null;
