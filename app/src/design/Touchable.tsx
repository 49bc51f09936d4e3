import { type Href, Link } from 'expo-router';
import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { PRESSED_OPACITY, TARGET_SIZE } from './theme.ts';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Makes it a real link on the website. */
  href?: Href;
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be pressed: large enough for a thumb, and showing that it was. */
export function Touchable({ href, style, ...props }: TouchableProps) {
  const [pressed, setPressed] = useState(false);
  const opacity = props.disabled ? 0.5 : pressed ? PRESSED_OPACITY : 1;
  // Browsers give the space bar to buttons only.
  const toggleBySpace = (event: KeyboardEvent) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    (event.currentTarget as HTMLElement).click();
  };
  const pressable = (
    <Pressable
      role={href ? 'link' : 'button'}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      {...(props['aria-checked'] !== undefined && { onKeyDown: toggleBySpace as never })}
      {...props}
      style={StyleSheet.flatten([{ minHeight: TARGET_SIZE, minWidth: TARGET_SIZE, opacity }, style])}
    />
  );
  return href ? (
    <Link href={href} asChild>
      {pressable}
    </Link>
  ) : (
    pressable
  );
}
