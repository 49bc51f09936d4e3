import type { Observation } from '@feltbog/core/observations/observation';
import type { ReactNode } from 'react';

export const IdentificationSection = (_props: { find: Observation; isOwn: boolean }): ReactNode => null;
