import { usePathname } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '../accounts/session.ts';
import { Icon } from '../design/Icon.tsx';
import { Text } from '../design/Text.tsx';
import { Touchable } from '../design/Touchable.tsx';
import { radius, space, useColors } from '../design/theme.ts';
import { hasKeys } from '../device/keys';
import { useTextScale } from '../device/text-size';
import { useLanguage } from '../language/messages.ts';
import { type Destination, destinationsFor } from './destinations.ts';
import { SkipButton } from './SkipButton.tsx';

const home: Destination = { href: '/', icon: House, section: 'main', shownTo: 'anyone', en: 'Home', da: 'Forside' };

export function SideNavigation() {
  const colors = useColors();
  const language = useLanguage();
  const pathname = usePathname();
  const shown = [home, ...destinationsFor(useUser())];
  const current = pathname.startsWith('/admin/') ? '/admin' : pathname;
  const { top } = useSafeAreaInsets();
  return (
    <ScrollView
      role="navigation"
      style={{ flexGrow: 0, width: 264 * useTextScale(), backgroundColor: colors.deep }}
      contentContainerStyle={{ padding: 12, paddingTop: top + space.m }}
    >
      {hasKeys && <SkipButton />}
      {shown.map(({ href, icon, section, Badge, ...labels }, index) => (
        <Touchable
          key={href}
          href={href}
          aria-current={href === current ? 'page' : undefined}
          style={{
            flexDirection: 'row',
            alignItems: 'center',
            gap: 12,
            paddingHorizontal: space.m,
            borderRadius: radius.pill,
            marginTop: section === (shown[index - 1] ?? home).section || section === 'record' ? 0 : 12,
            backgroundColor: href === current ? colors.deepRaised : undefined,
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
