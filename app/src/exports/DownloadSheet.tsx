import { hasRole } from '@feltbog/core/accounts/user';
import { routeUrl } from '@feltbog/core/api/url';
import { danishDate } from '@feltbog/core/calendar/danish-time';
import { exportsApi } from '@feltbog/core/exports/api';
import { EXPORT_FORMATS, type ExportFormat, exportFileName } from '@feltbog/core/exports/formats';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useUser } from '../accounts/session.ts';
import { Checkbox } from '../design/Checkbox.tsx';
import { Icon } from '../design/Icon.tsx';
import { ListRow } from '../design/ListRow.tsx';
import { Column } from '../design/layout.tsx';
import { Sheet } from '../design/Sheet.tsx';
import { Loading } from '../design/states.tsx';
import { Text } from '../design/Text.tsx';
import { download } from '../device/download';
import { useMessages } from '../language/messages.ts';
import { findsMessages } from './messages.ts';
import type { AddressFilter } from './use-address-filter.ts';

export function DownloadSheet({ filter, onClose }: { filter: AddressFilter; onClose(): void }) {
  const t = useMessages(findsMessages);
  const isManager = hasRole(useUser(), 'manager');
  const [exact, setExact] = useState(isManager);
  const { mutate, isPending } = useMutation({
    mutationFn: (format: ExportFormat) =>
      download({
        url: routeUrl(exportsApi.download, { query: { format, ...filter, places: exact ? 'exact' : 'generalised' } }),
        fileName: exportFileName(format, danishDate(Date.now()), exact),
      }),
    onSuccess: onClose,
  });
  return (
    <Sheet title={t.downloadTitle} onClose={onClose}>
      {isManager && <Checkbox label={t.exactPlaces} hint={t.exactPlacesHint} value={exact} onChange={setExact} />}
      {isPending ? (
        <Loading />
      ) : (
        <Column gap="none">
          {EXPORT_FORMATS.map((format) => {
            const [name, purpose] = t.formats[format];
            return (
              <ListRow key={format} trailing={<Icon glyph={Download} color="link" />} onPress={() => mutate(format)}>
                <Text variant="strong">{name}</Text>
                <Text variant="small" color="muted">
                  {purpose}
                </Text>
              </ListRow>
            );
          })}
        </Column>
      )}
      <Text variant="small" color="muted">
        {exact ? t.credit : `${filter.areaId || filter.municipalityId ? t.hiddenLeftOut : t.generalised} ${t.credit}`}
      </Text>
    </Sheet>
  );
}
