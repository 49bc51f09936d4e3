import { danishDate } from '@feltbog/core/calendar/danish-time';
import { nearbyApi, nearbyFilters } from '@feltbog/core/nearby/api';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import * as v from 'valibot';
import { refreshRoutes } from '../api/queries.ts';
import { Button } from '../design/Button.tsx';
import { Column, SideBySide, StayInView } from '../design/layout.tsx';
import { Screen } from '../design/Screen.tsx';
import { useIsDesk } from '../design/theme.ts';
import { useMessages } from '../language/messages.ts';
import { PlaceChooser } from '../maps/PlaceChooser.tsx';
import { usePlace } from '../maps/use-place.ts';
import { useAddress } from '../navigation/use-address.ts';
import { nearbyMessages } from './messages.ts';
import { NearbyFilters } from './NearbyFilters.tsx';
import { NearbyMap } from './NearbyMap.tsx';
import { NearbyResults } from './NearbyResults.tsx';

const addressEntries = { ...nearbyFilters, view: v.optional(v.literal('map')) };

export function NearbyScreen() {
  const t = useMessages(nearbyMessages);
  const isDesk = useIsDesk();
  const place = usePlace();
  const [{ view, ...filters }, change] = useAddress(addressEntries);
  const query = place.point && { ...place.point, ...filters, date: filters.date ?? danishDate(Date.now()) };
  const mapOnly = !isDesk && view === 'map';

  const toggle = mapOnly ? (
    <Button grow label={t.list} icon={List} onPress={() => change({ view: undefined })} />
  ) : (
    <Button grow label={t.map} icon={MapIcon} onPress={() => change({ view: 'map' })} />
  );
  return (
    <Screen
      title={t.title}
      width="wide"
      onRefresh={() => refreshRoutes(nearbyApi.species, nearbyApi.map)}
      footer={query && !isDesk && toggle}
    >
      <SideBySide
        first={
          <>
            {query && mapOnly && <NearbyMap query={query} />}
            <Column gap="s">
              <PlaceChooser place={place} />
              <NearbyFilters filters={filters} onChange={change} />
            </Column>
            {query && !mapOnly && <NearbyResults query={query} onChange={change} />}
          </>
        }
        second={
          query &&
          isDesk && (
            <StayInView>
              <NearbyMap query={query} />
            </StayInView>
          )
        }
      />
    </Screen>
  );
}
