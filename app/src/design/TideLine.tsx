import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from './theme.ts';

/** Where the deep water of the header runs out into the page. */
export function TideLine({ height }: { height: number }) {
  const colors = useColors();
  return (
    <View aria-hidden style={{ height, marginTop: -1 }}>
      <Svg width="100%" height={height} viewBox="0 0 400 40" preserveAspectRatio="none">
        <Path d="M0 0H400V30C330 22 290 42 210 36S70 24 0 36Z" fill={colors.band} />
        <Path d="M0 0H400V16C340 12 280 30 200 24S60 12 0 24Z" fill={colors.tide} />
        <Path d="M0 0H400V4C330 2 270 18 190 12S60 2 0 10Z" fill={colors.deep} />
      </Svg>
    </View>
  );
}
