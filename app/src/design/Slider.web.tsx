import { SliderFrame, type SliderProps } from './SliderFrame.tsx';
import { TARGET_SIZE, useAppearance, useColors } from './theme.ts';

export function Slider({ label, valueText, onChange, ...range }: SliderProps) {
  const look = { accentColor: useColors().link, colorScheme: useAppearance() };
  return (
    <SliderFrame label={label} valueText={valueText}>
      <input
        type="range"
        aria-label={label}
        aria-valuetext={valueText}
        {...range}
        onChange={(event) => onChange(event.target.valueAsNumber)}
        style={{ ...look, width: '100%', height: TARGET_SIZE, margin: 0, cursor: 'pointer' }}
      />
    </SliderFrame>
  );
}
