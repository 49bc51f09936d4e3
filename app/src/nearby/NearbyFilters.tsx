import { DAYS, type NearbyQuery, RADIUS_M } from '@feltbog/core/nearby/api';
import { Column, Row } from '../design/layout.tsx';
import { Slider } from '../design/Slider';
import { useSettling } from '../design/use-settling.ts';
import { formatDistance } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { GroupChoice } from '../species/GroupChoice.tsx';
import { DateChoice } from './DateChoice.tsx';
import { nearbyMessages } from './messages.ts';

export type Filters = Omit<NearbyQuery, 'lat' | 'lon'>;

export function NearbyFilters({ filters, onChange }: { filters: Filters; onChange(changes: Partial<Filters>): void }) {
  const t = useMessages(nearbyMessages);
  const language = useLanguage();
  const [radiusM, setRadiusM] = useSettling(filters.radiusM, (radiusM) => onChange({ radiusM }));
  const [days, setDays] = useSettling(filters.days, (days) => onChange({ days }));
  return (
    <Column gap="xs">
      <Slider
        label={t.radius}
        {...RADIUS_M}
        value={radiusM}
        valueText={formatDistance(radiusM, language)}
        onChange={setRadiusM}
      />
      <Slider label={t.days} {...DAYS} value={days} valueText={t.daysAround(days)} onChange={setDays} />
      <Row wrap>
        <GroupChoice value={filters.groupId} onChange={(groupId) => onChange({ groupId })} />
        <DateChoice value={filters.date} onChange={(date) => onChange({ date })} />
      </Row>
    </Column>
  );
}
