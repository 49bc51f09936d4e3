import NativeSlider from '@react-native-community/slider';
import { SliderFrame, type SliderProps } from './SliderFrame.tsx';
import { TARGET_SIZE, useColors } from './theme.ts';

export function Slider({ label, value, valueText, min, max, step, onChange }: SliderProps) {
  const colors = useColors();
  return (
    <SliderFrame label={label} valueText={valueText}>
      <NativeSlider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.link}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.link}
        style={{ height: TARGET_SIZE }}
      />
    </SliderFrame>
  );
}
