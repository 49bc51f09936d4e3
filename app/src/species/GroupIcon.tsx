import type { GroupId } from '@feltbog/core/species/groups';
import { View } from 'react-native';
import { Icon } from '../design/Icon.tsx';
import { radius, useColors } from '../design/theme.ts';
import { groupGlyphs } from './group-glyphs.ts';

/** Stands where a photo would. */
export function GroupIcon({ groupId, size }: { groupId: GroupId; size: number }) {
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.panel,
        backgroundColor: useColors().band,
      }}
    >
      <Icon glyph={groupGlyphs[groupId]} color="muted" size={size * 0.55} />
    </View>
  );
}
