import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { rememberFocus } from '../device/focus';
import { useTextScale } from '../device/text-size';
import { useMessages } from '../language/messages.ts';
import { Button } from './Button.tsx';
import { Column, Row } from './layout.tsx';
import { designMessages } from './messages.ts';
import { MaxTextScale, Text } from './Text.tsx';
import { radius, space, useColors } from './theme.ts';

interface Props {
  title: string;
  onClose(): void;
  wide?: boolean;
  /** For a sheet in which nothing typed can be lost. */
  closesOutside?: boolean;
  children: ReactNode;
}

/** A dialog over the screen, which on a phone rises from the bottom. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, wide, closesOutside, children }: Props) {
  const colors = useColors();
  const t = useMessages(designMessages);
  const { top, bottom } = useSafeAreaInsets();
  const maxWidth = (wide ? 1200 : 520) * useTextScale();
  const floats = useWindowDimensions().width > maxWidth;
  const [returnFocus] = useState(rememberFocus);
  useEffect(() => returnFocus, [returnFocus]);

  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <MaxTextScale value={undefined}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.scrim }}>
          {closesOutside && (
            <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
          )}
          <Column
            grow
            pointerEvents="box-none"
            style={{
              alignItems: 'center',
              justifyContent: floats ? 'center' : 'flex-end',
              paddingTop: top + space.m,
              paddingBottom: floats ? bottom + space.m : 0,
            }}
          >
            <Column
              gap="none"
              style={[
                { width: '100%', maxWidth, flexShrink: 1, borderRadius: radius.field, backgroundColor: colors.ground },
                floats
                  ? { borderWidth: 1, borderColor: colors.rule, padding: space.s }
                  : { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, paddingBottom: bottom + space.s },
              ]}
            >
              <Row style={{ padding: space.m, paddingBottom: space.s }}>
                <Text variant="heading" headingLevel={2} style={{ flex: 1 }}>
                  {title}
                </Text>

                <Button label={t.close} icon={X} iconOnly onPress={onClose} />
              </Row>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ padding: space.m, paddingTop: space.s, gap: space.m }}
              >
                {children}
              </ScrollView>
            </Column>
          </Column>
        </KeyboardAvoidingView>
      </MaxTextScale>
    </Modal>
  );
}

interface ConfirmProps extends Pick<Props, 'title' | 'onClose'> {
  text: string;
  confirmLabel: string;
  onConfirm(): void;
}

export function Confirm({ text, confirmLabel, onConfirm, ...sheet }: ConfirmProps) {
  return (
    <Sheet {...sheet}>
      <Text>{text}</Text>
      <Row wrap>
        <Button grow label={useMessages(designMessages).cancel} onPress={sheet.onClose} />
        <Button grow kind="danger" label={confirmLabel} onPress={onConfirm} />
      </Row>
    </Sheet>
  );
}
