import { hasRole, type User } from '@feltbog/core/accounts/user';
import type { Access } from '@feltbog/core/api/route';
import type { Localized } from '@feltbog/core/language';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Binoculars from 'lucide-react-native/icons/binoculars';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import Inbox from 'lucide-react-native/icons/inbox';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import Table from 'lucide-react-native/icons/table';
import type { ComponentType } from 'react';
import type { Glyph } from '../design/Icon.tsx';
import { InboxBadge } from '../inbox/InboxBadge.tsx';

export interface Destination extends Localized {
  href: string;
  icon: Glyph;
  section: 'main' | 'record' | 'explore' | 'more';
  /** Who is shown the way there. Visitors see some members' screens too, and are asked to sign in. */
  shownTo: Access;
  /** What Home says of a screen whose name does not say it all. */
  purpose?: Localized;
  Badge?: ComponentType;
}

const destinations: Destination[] = [
  { href: '/report', icon: Plus, section: 'main', shownTo: 'anyone', en: 'Report', da: 'Indberet' },
  {
    href: '/determination',
    icon: CircleQuestionMark,
    section: 'record',
    shownTo: 'anyone',
    en: 'Species determination',
    da: 'Artsbestemmelse',
  },
  {
    href: '/observations',
    icon: NotebookText,
    section: 'record',
    shownTo: 'anyone',
    en: 'My observations',
    da: 'Mine observationer',
  },
  {
    href: '/species',
    icon: Search,
    section: 'explore',
    shownTo: 'anyone',
    en: 'Search species',
    da: 'Søg art',
    purpose: { en: 'Photos, maps and seasons', da: 'Fotos, kort og årstider' },
  },
  {
    href: '/nearby',
    icon: Binoculars,
    section: 'explore',
    shownTo: 'anyone',
    en: 'What can I see here?',
    da: 'Hvad kan jeg se her?',
    purpose: { en: 'Species near you', da: 'Arter nær dig' },
  },
  {
    href: '/where',
    icon: MapPin,
    section: 'explore',
    shownTo: 'anyone',
    en: 'Where am I?',
    da: 'Hvor er jeg?',
    purpose: { en: 'Protected nature around you', da: 'Beskyttet natur omkring dig' },
  },
  {
    href: '/atlas',
    icon: Grid3x3,
    section: 'explore',
    shownTo: 'anyone',
    en: 'Atlas',
    da: 'Atlas',
    purpose: { en: 'Seen and missing in your square', da: 'Set og savnet i dit kvadrat' },
  },
  { href: '/help', icon: HandHelping, section: 'more', shownTo: 'anyone', en: 'Help others', da: 'Hjælp andre' },
  { href: '/inbox', icon: Inbox, section: 'more', shownTo: 'member', en: 'Inbox', da: 'Indbakke', Badge: InboxBadge },
  { href: '/review', icon: BadgeCheck, section: 'more', shownTo: 'reviewer', en: 'Review', da: 'Kvalitetssikring' },
  { href: '/finds', icon: Table, section: 'more', shownTo: 'anyone', en: 'Finds', da: 'Fund' },
  { href: '/admin', icon: Shield, section: 'more', shownTo: 'admin', en: 'Administration', da: 'Administration' },
  { href: '/account', icon: CircleUser, section: 'more', shownTo: 'member', en: 'Account', da: 'Konto' },
  { href: '/settings', icon: Settings, section: 'more', shownTo: 'anyone', en: 'Settings', da: 'Indstillinger' },
];

export const destinationsFor = (user: User | null) =>
  destinations.filter(({ shownTo }) => shownTo === 'anyone' || (shownTo === 'member' ? user : hasRole(user, shownTo)));
