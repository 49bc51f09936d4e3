import type { Point } from '@feltbog/core/observations/position';
import { useState } from 'react';
import { Flexible, Row } from '../design/layout.tsx';
import { TextField } from '../design/TextField.tsx';
import { parseNumber } from '../language/format.ts';
import { defineMessages, useMessages } from '../language/messages.ts';

const messages = defineMessages({
  en: { lat: 'Latitude', lon: 'Longitude' },
  da: { lat: 'Breddegrad', lon: 'Længdegrad' },
});

const EXAMPLES = { lat: '56.1572', lon: '10.2107' };

export const formatPoint = ({ lat, lon }: Point) => `${lat.toFixed(5)}° N, ${lon.toFixed(5)}° E`;

/** Gives null while the two texts are not both numbers. */
export function CoordinateFields({ value, onChange }: { value: Point | null; onChange(point: Point | null): void }) {
  const t = useMessages(messages);
  const [typed, setTyped] = useState({ lat: '', lon: '' });
  const showsTyped = !value || (parseNumber(typed.lat) === value.lat && parseNumber(typed.lon) === value.lon);
  const texts = showsTyped ? typed : { lat: value.lat.toFixed(5), lon: value.lon.toFixed(5) };

  function type(entered: typeof typed) {
    setTyped(entered);
    const point = { lat: parseNumber(entered.lat), lon: parseNumber(entered.lon) };
    onChange(Math.abs(point.lat) <= 85 && Math.abs(point.lon) <= 180 ? point : null);
  }

  return (
    <Row wrap>
      {(['lat', 'lon'] as const).map((axis) => (
        <Flexible key={axis} least={120}>
          <TextField
            label={t[axis]}
            placeholder={EXAMPLES[axis]}
            inputMode="decimal"
            value={texts[axis]}
            onChangeText={(text) => type({ ...texts, [axis]: text })}
          />
        </Flexible>
      ))}
    </Row>
  );
}
