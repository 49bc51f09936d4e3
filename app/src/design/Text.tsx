import { createContext, use } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { textSize } from '../device/text-size';
import { type Color, fonts, useColors } from './theme.ts';

export const typeScale = {
  hero: { fontFamily: fonts.display, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.display, fontSize: 18, lineHeight: 24 },
  action: { fontFamily: fonts.display, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.text, fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: fonts.strong, fontSize: 17, lineHeight: 24 },
  small: { fontFamily: fonts.text, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 20 },
};

/** What is large already grows less, so that long words stay whole. */
const MAX_SCALES: Partial<Record<keyof typeof typeScale, number>> = { hero: 1.5, title: 1.75 };

/** The most that the text within may be enlarged. */
export const MaxTextScale = createContext<number | undefined>(undefined);

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: Color;
  italic?: boolean;
  centred?: boolean;
  headingLevel?: 1 | 2 | 3;
}

export function Text({ variant = 'body', color = 'ink', italic, centred, headingLevel, style, ...props }: Props) {
  const colors = useColors();
  const maxScale = use(MaxTextScale) ?? MAX_SCALES[variant];
  const { fontFamily, fontSize, lineHeight } = typeScale[variant];
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      maxFontSizeMultiplier={maxScale}
      {...props}
      style={[
        { fontFamily, fontSize: textSize(fontSize, maxScale), lineHeight: textSize(lineHeight, maxScale) },
        { color: colors[color], flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        italic && { fontFamily: fonts.italic },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
