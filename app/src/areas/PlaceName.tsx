import type { Point } from '@feltbog/core/observations/position';
import type { ReactNode } from 'react';

export const PlaceName = (_props: { point: Point }): ReactNode => null;
