import { Checkbox } from '../design/Checkbox.tsx';
import { Column, Row } from '../design/layout.tsx';
import { Sheet } from '../design/Sheet.tsx';
import { Text } from '../design/Text.tsx';
import { useIsCramped } from '../design/theme.ts';
import { useTextScale } from '../device/text-size';
import { useMessages } from '../language/messages.ts';
import { KeyCap } from './KeyCap.tsx';
import { reviewMessages } from './messages.ts';
import { useKeySetting } from './use-keys.ts';

const KEYS = [
  ['move', ['J', 'K']],
  ['approve', ['A']],
  ['reject', ['R']],
  ['select', ['X']],
  ['selectPlain', ['S']],
  ['approveSelected', ['Shift', 'A']],
  ['undo', ['U']],
  ['seenChange', ['C']],
  ['open', ['O']],
  ['help', ['?']],
] as const;

export function KeysSheet({ onClose }: { onClose(): void }) {
  const t = useMessages(reviewMessages);
  const textScale = useTextScale();
  const isCramped = useIsCramped();
  const { on } = useKeySetting();
  return (
    <Sheet title={t.keys} onClose={onClose}>
      <Column gap="s">
        {KEYS.map(([action, names]) => (
          <Row key={action} wrap={isCramped}>
            <Row gap="xs" style={{ width: isCramped ? '100%' : 92 * textScale }}>
              {names.map((name) => (
                <KeyCap key={name} name={name} />
              ))}
            </Row>
            <Text>{t.keyActions[action]}</Text>
          </Row>
        ))}
      </Column>
      <Checkbox label={t.keysOn} value={on} onChange={(on) => useKeySetting.save({ on })} />
    </Sheet>
  );
}
