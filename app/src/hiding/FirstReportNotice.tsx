import type { ReactNode } from 'react';

export const FirstReportNotice = (): ReactNode => null;
