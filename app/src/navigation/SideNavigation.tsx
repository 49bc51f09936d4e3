import { usePathname } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '../accounts/session.ts';
import { Icon } from '../design/Icon.tsx';
import { Text } from '../design/Text.tsx';
import { Touchable } from '../design/Touchable.tsx';
import { radius, space, useColors } from '../design/theme.ts';
import { useLanguage } from '../language/messages.ts';
import { type Destination, destinationsFor } from './destinations.ts';

const home: Destination = { href: '/', icon: House, section: 'main', shownTo: 'anyone', en: 'Home', da: 'Forside' };

export function SideNavigation() {
  const colors = useColors();
  const language = useLanguage();
  const pathname = usePathname();
  const { top } = useSafeAreaInsets();
  return (
    <ScrollView
      role="navigation"
      style={{ flexGrow: 0, width: 264, backgroundColor: colors.deep }}
      contentContainerStyle={{ padding: 12, paddingTop: top + space.m }}
    >
      {[home, ...destinationsFor(useUser())].map(({ href, icon, Badge, ...labels }) => (
        <Touchable
          key={href}
          href={href}
          aria-current={href === pathname ? 'page' : undefined}
          style={{
            flexDirection: 'row',
            alignItems: 'center',
            gap: 12,
            paddingHorizontal: space.m,
            borderRadius: radius.pill,
            backgroundColor: href === pathname ? colors.deepRaised : undefined,
          }}
        >
          <Icon glyph={icon} color="onDeepMuted" />
          <Text variant="label" color="onDeep">
            {labels[language]}
          </Text>
          {Badge && <Badge />}
        </Touchable>
      ))}
    </ScrollView>
  );
}
