import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../design/Button.tsx';
import { designMessages } from '../design/messages.ts';
import { space } from '../design/theme.ts';
import { focusScreen } from '../device/focus';
import { useMessages } from '../language/messages.ts';

/** Takes a keyboard past the navigation. It is seen only while it has the focus. */
export function SkipButton() {
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <View
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
      style={{ position: 'absolute', zIndex: 1, left: 12, top: hasFocus ? space.m : -1000 }}
    >
      <Button label={useMessages(designMessages).skip} onPress={focusScreen} />
    </View>
  );
}
