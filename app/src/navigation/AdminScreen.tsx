import Database from 'lucide-react-native/icons/database';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import { Icon } from '../design/Icon.tsx';
import { ListRow } from '../design/ListRow.tsx';
import { Column } from '../design/layout.tsx';
import { Screen } from '../design/Screen.tsx';
import { Text } from '../design/Text.tsx';
import { useLanguage } from '../language/messages.ts';

const pages = [
  {
    href: '/admin/flags',
    icon: Flag,
    en: 'Flagged content',
    da: 'Anmeldt indhold',
    purpose: { en: 'Keep or remove what members have flagged', da: 'Behold eller fjern det, medlemmer har anmeldt' },
  },
  {
    href: '/admin/members',
    icon: Users,
    en: 'Members',
    da: 'Medlemmer',
    purpose: { en: 'Roles, suspension and reset links', da: 'Roller, spærring og nulstillingslinks' },
  },
  {
    href: '/admin/sensitive-species',
    icon: EyeOff,
    en: 'Sensitive species',
    da: 'Følsomme arter',
    purpose: { en: 'Species whose places are hidden', da: 'Arter, hvis findesteder skjules' },
  },
  {
    href: '/admin/atlas-projects',
    icon: Grid3x3,
    en: 'Atlas projects',
    da: 'Atlasprojekter',
    purpose: { en: 'The projects that Atlas links to', da: 'De projekter, Atlas henviser til' },
  },
  {
    href: '/admin/data',
    icon: Database,
    en: 'Loaded data',
    da: 'Indlæste data',
    purpose: { en: 'What the server holds, and how it is doing', da: 'Hvad serveren rummer, og hvordan den har det' },
  },
  {
    href: '/admin/log',
    icon: ScrollText,
    en: 'Log',
    da: 'Log',
    purpose: { en: 'What administrators have done', da: 'Hvad administratorer har gjort' },
  },
];

export function AdminScreen() {
  const language = useLanguage();
  return (
    <Screen title="Administration">
      <Column gap="none">
        {pages.map(({ href, icon, purpose, ...labels }) => (
          <ListRow key={href} href={href} leading={<Icon glyph={icon} />}>
            <Text variant="strong">{labels[language]}</Text>
            <Text variant="small" color="muted">
              {purpose[language]}
            </Text>
          </ListRow>
        ))}
      </Column>
    </Screen>
  );
}
