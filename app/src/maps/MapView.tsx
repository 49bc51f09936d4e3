import { View } from 'react-native';
import { mapColors, radius, useColors, useIsDesk } from '../design/theme.ts';
import type { MapProps } from './map-types.ts';
import { PlatformMap } from './PlatformMap';

const HEIGHTS = { small: { phone: 220, desk: 380 }, large: { phone: 400, desk: 600 } };

export type MapViewProps = MapProps & { size?: keyof typeof HEIGHTS };

export function MapView({ size = 'small', ...map }: MapViewProps) {
  const height = HEIGHTS[size][useIsDesk() ? 'desk' : 'phone'];
  return (
    <View
      style={{
        height,
        overflow: 'hidden',
        borderRadius: radius.panel,
        borderWidth: 1,
        borderColor: useColors().rule,
        backgroundColor: mapColors.sea,
      }}
    >
      <PlatformMap {...map} />
    </View>
  );
}
