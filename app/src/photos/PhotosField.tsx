import { MAX_PHOTOS } from '@feltbog/core/observations/fields';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Button } from '../design/Button.tsx';
import { Field } from '../design/Field.tsx';
import { Row } from '../design/layout.tsx';
import { useMessages } from '../language/messages.ts';
import { AddPhotos } from './AddPhotos.tsx';
import { photoMessages } from './messages.ts';
import { PhotoImage } from './PhotoImage.tsx';
import type { PhotoOrigin } from './photo-origin.ts';

interface Props {
  findId: string;
  isRequired: boolean;
  value: string[];
  onChange(photoIds: string[]): void;
  onAdd(photoIds: string[], origin?: PhotoOrigin): void;
  onBusyChange(busy: boolean): void;
  error?: string;
}

export function PhotosField({ findId, isRequired, value, onChange, onAdd, onBusyChange, error }: Props) {
  const t = useMessages(photoMessages);
  return (
    <Field
      label={`${t.photos} (${value.length}/${MAX_PHOTOS})`}
      hint={isRequired && value.length === 0 ? t.required : undefined}
      error={error}
    >
      {value.length > 0 && (
        <Row wrap>
          {value.map((id, index) => (
            <View key={id}>
              <PhotoImage
                id={id}
                size="thumb"
                label={t.photo(index + 1, value.length)}
                style={{ width: 112, height: 112 }}
              />
              <View style={{ position: 'absolute', top: 0, right: 0, transform: [{ scale: 0.92 }] }}>
                <Button
                  kind="onDeep"
                  label={t.remove(index + 1)}
                  icon={X}
                  iconOnly
                  onPress={() => onChange(value.filter((other) => other !== id))}
                />
              </View>
            </View>
          ))}
        </Row>
      )}
      <AddPhotos findId={findId} room={MAX_PHOTOS - value.length} onAdd={onAdd} onBusyChange={onBusyChange} />
    </Field>
  );
}
