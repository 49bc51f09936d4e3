import { CATEGORY_IDS, type GroupId, groupName } from '@feltbog/core/species/groups';
import { Button } from '../design/Button.tsx';
import { Field, FieldError } from '../design/Field.tsx';
import { Flexible, Row } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { Touchable } from '../design/Touchable.tsx';
import { radius, space } from '../design/theme.ts';
import { useTextScale } from '../device/text-size';
import { defineMessages, useLanguage, useMessages } from '../language/messages.ts';
import { GroupIcon } from '../species/GroupIcon.tsx';

const messages = defineMessages({
  en: { category: 'Category', change: 'Change', changeCategory: 'Change category' },
  da: { category: 'Kategori', change: 'Skift', changeCategory: 'Skift kategori' },
});

export function CategoryPicker({
  value,
  onChange,
  error,
}: {
  value: GroupId | null;
  onChange(id: GroupId | null): void;
  error?: string;
}) {
  const t = useMessages(messages);
  const language = useLanguage();
  const textScale = useTextScale();
  return (
    <Field label={t.category}>
      <FieldError code={error} />
      {value ? (
        <Row wrap gap="m">
          <GroupIcon groupId={value} size={48} />
          <Flexible least={120}>
            <Text variant="strong">{groupName(value)[language]}</Text>
          </Flexible>
          <Button label={t.change} aria-label={t.changeCategory} onPress={() => onChange(null)} />
        </Row>
      ) : (
        <Row wrap>
          {CATEGORY_IDS.map((id) => (
            <Touchable
              key={id}
              onPress={() => onChange(id)}
              style={{
                flexDirection: 'row',
                alignItems: 'center',
                gap: space.s,
                flexBasis: 160 * textScale,
                flexGrow: 1,
                flexShrink: 1,
                borderRadius: radius.panel,
              }}
            >
              <GroupIcon groupId={id} size={40} />
              <Text variant="label">{groupName(id)[language]}</Text>
            </Touchable>
          ))}
        </Row>
      )}
    </Field>
  );
}
