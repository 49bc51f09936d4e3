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
  { href: '/admin/flags', icon: Flag, en: 'Flagged content', da: 'Anmeldt indhold' },
  { href: '/admin/members', icon: Users, en: 'Members', da: 'Medlemmer' },
  { href: '/admin/sensitive-species', icon: EyeOff, en: 'Sensitive species', da: 'Følsomme arter' },
  { href: '/admin/atlas-projects', icon: Grid3x3, en: 'Atlas projects', da: 'Atlasprojekter' },
  { href: '/admin/data', icon: Database, en: 'Loaded data', da: 'Indlæste data' },
  { href: '/admin/log', icon: ScrollText, en: 'Log', da: 'Log' },
];

export function AdminScreen() {
  const language = useLanguage();
  return (
    <Screen title="Administration" width="narrow">
      <Column gap="none">
        {pages.map(({ href, icon, ...labels }) => (
          <ListRow key={href} href={href} leading={<Icon glyph={icon} />}>
            <Text variant="strong">{labels[language]}</Text>
          </ListRow>
        ))}
      </Column>
    </Screen>
  );
}
