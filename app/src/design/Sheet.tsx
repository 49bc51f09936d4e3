import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMessages } from '../language/messages.ts';
import { Button } from './Button.tsx';
import { Column, Row } from './layout.tsx';
import { designMessages } from './messages.ts';
import { Text } from './Text.tsx';
import { radius, space, useColors } from './theme.ts';

interface Props {
  title: string;
  onClose(): void;
  wide?: boolean;
  children: ReactNode;
}

/** A dialog over the screen. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, wide, children }: Props) {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.scrim }}>
        <Column
          grow
          style={{
            alignItems: 'center',
            justifyContent: 'center',
            padding: space.s,
            paddingTop: top + space.s,
            paddingBottom: bottom + space.s,
          }}
        >
          <Column
            gap="none"
            style={{
              width: '100%',
              maxWidth: wide ? 1200 : 480,
              maxHeight: '100%',
              borderRadius: radius.field,
              backgroundColor: colors.ground,
            }}
          >
            <Row style={{ padding: space.m, paddingBottom: 0 }}>
              <Text variant="heading" headingLevel={2} style={{ flex: 1 }}>
                {title}
              </Text>
              <Button label={useMessages(designMessages).close} icon={X} iconOnly onPress={onClose} />
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ padding: space.m, gap: space.m }}>
              {children}
            </ScrollView>
          </Column>
        </Column>
      </KeyboardAvoidingView>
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
