import { hasRole, type User } from '@feltbog/core/accounts/user';
import type { Access } from '@feltbog/core/api/route';
import type { Localized } from '@feltbog/core/language';
import CircleUser from 'lucide-react-native/icons/circle-user';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ComponentType } from 'react';
import type { Glyph } from '../design/Icon.tsx';

export interface Destination extends Localized {
  href: string;
  icon: Glyph;
  section: 'main' | 'record' | 'explore' | 'more';
  /** Who is shown the way there. Visitors see some members' screens too, and are asked to sign in. */
  shownTo: Access;
  Badge?: ComponentType;
}

const destinations: Destination[] = [
  { href: '/report', icon: Plus, section: 'main', shownTo: 'anyone', en: 'Report', da: 'Indberet' },
  {
    href: '/observations',
    icon: NotebookText,
    section: 'record',
    shownTo: 'anyone',
    en: 'My observations',
    da: 'Mine observationer',
  },
  { href: '/account', icon: CircleUser, section: 'more', shownTo: 'member', en: 'Account', da: 'Konto' },
  { href: '/settings', icon: Settings, section: 'more', shownTo: 'anyone', en: 'Settings', da: 'Indstillinger' },
];

export const destinationsFor = (user: User | null) =>
  destinations.filter(({ shownTo }) => shownTo === 'anyone' || (shownTo === 'member' ? user : hasRole(user, shownTo)));
