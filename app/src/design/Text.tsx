import { Text as NativeText, type TextProps } from 'react-native';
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

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: Color;
  italic?: boolean;
  centred?: boolean;
  headingLevel?: 1 | 2 | 3;
}

export function Text({ variant = 'body', color = 'ink', italic, centred, headingLevel, style, ...props }: Props) {
  const colors = useColors();
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      style={[
        typeScale[variant],
        { color: colors[color], flexShrink: 1 },
        italic && { fontFamily: fonts.italic },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
