import type { ReactNode } from 'react';
import type { Draft } from '../report/draft.ts';

export const DraftDoubts = (_props: { findId: string; draft: Draft }): ReactNode => null;
