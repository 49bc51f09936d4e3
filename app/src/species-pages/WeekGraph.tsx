import { WEEKS_IN_YEAR } from '@feltbog/core/species-pages/species-page';
import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { fonts, useColors } from '../design/theme.ts';
import { formatNumber, MONTHS } from '../language/format.ts';
import { useLanguage } from '../language/messages.ts';

const HEIGHT = 190;
const FONT_SIZE = 13;
const WEEK_TICKS = [1, 10, 20, 30, 40, 50];
const WEEKS_PER_MONTH = 365.25 / 7 / 12;
const MIN_WIDTH_FOR_MONTH_NAMES = 420;

/** The month that the middle of a week mostly falls in, from 0. */
export const monthOfWeek = (week: number) => Math.min(11, Math.floor((week - 0.5) / WEEKS_PER_MONTH));

export function WeekGraph({ weeks, label }: { weeks: number[]; label: string }) {
  const colors = useColors();
  const language = useLanguage();
  const [width, setWidth] = useState(320);
  const baseline = HEIGHT - 3 * FONT_SIZE;
  const y = scaleLinear([0, Math.max(...weeks)], [baseline, FONT_SIZE]).nice(3);
  const ticks = y.ticks(3).filter(Number.isInteger);
  const left = formatNumber(ticks.at(-1) ?? 0, language).length * 8 + 8;
  const x = scaleLinear([0, WEEKS_IN_YEAR], [left, width]);
  const font = { fill: colors.muted, fontFamily: fonts.text, fontSize: FONT_SIZE };

  return (
    <View accessible role="img" aria-label={label} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width="100%" height={HEIGHT}>
        {ticks.map((tick) => (
          <G key={tick}>
            <Line x1={left} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.rule} />
            <Text {...font} x={left - 6} y={y(tick) + 4} textAnchor="end">
              {formatNumber(tick, language)}
            </Text>
          </G>
        ))}
        {[...weeks.entries()]
          .filter(([, count]) => count > 0)
          .map(([index, count]) => {
            // A single find must show beside thousands.
            const height = Math.max(2, baseline - y(count));
            const barWidth = Math.max(1, x(0.8) - left);
            return (
              <Rect
                key={index}
                x={x(index + 0.1)}
                y={baseline - height}
                width={barWidth}
                height={height}
                fill={colors.link}
              />
            );
          })}
        {WEEK_TICKS.map((week) => (
          <Text key={week} {...font} x={x(week - 0.5)} y={baseline + FONT_SIZE + 3} textAnchor="middle">
            {week}
          </Text>
        ))}
        {MONTHS[language].map((month, index) => (
          <Text
            key={month}
            {...font}
            fill={colors.ink}
            x={x((index + 0.5) * WEEKS_PER_MONTH)}
            y={HEIGHT - 4}
            textAnchor="middle"
          >
            {width < MIN_WIDTH_FOR_MONTH_NAMES ? month.charAt(0).toUpperCase() : month.slice(0, 3)}
          </Text>
        ))}
      </Svg>
    </View>
  );
}
