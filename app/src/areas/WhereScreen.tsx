import { areasApi } from '@feltbog/core/areas/api';
import type { AreasAt } from '@feltbog/core/areas/area';
import { areaKindNames } from '@feltbog/core/areas/kinds';
import type { Point } from '@feltbog/core/observations/position';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import type { ScrollViewInstance } from 'react-native';
import * as v from 'valibot';
import { routeQuery } from '../api/queries.ts';
import { Column, Fact, SideBySide } from '../design/layout.tsx';
import { Screen } from '../design/Screen.tsx';
import { QueryView } from '../design/states.tsx';
import { Text } from '../design/Text.tsx';
import { useIsDesk } from '../design/theme.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { PlaceChooser } from '../maps/PlaceChooser.tsx';
import { usePlace } from '../maps/use-place.ts';
import { useAddress } from '../navigation/use-address.ts';
import { AreaVerdict, isProtected, NearbyAreas } from './AreaLists.tsx';
import { AreasMap } from './AreasMap.tsx';
import { areaMessages } from './messages.ts';

const addressEntries = { area: v.optional(v.string()) };

function SmallPrint({ areas: { municipality, credits } }: { areas: AreasAt }) {
  const t = useMessages(areaMessages);
  const language = useLanguage();
  return (
    <Column gap="s">
      {municipality && <Fact label={areaKindNames.municipality[language]}>{municipality.name}</Fact>}
      <Text variant="small" color="muted">
        {t.caution}
      </Text>
      {credits.length > 0 && (
        <Text variant="small" color="muted">
          {t.credit(credits.join(', '))}
        </Text>
      )}
    </Column>
  );
}

function AreasHere({ point, isChosenPlace, showMap }: { point: Point; isChosenPlace: boolean; showMap(): void }) {
  const isDesk = useIsDesk();
  const [{ area: openId }, change] = useAddress(addressEntries);
  // While walking, the last answer stays until the next has come.
  const query = useQuery({ ...routeQuery(areasApi.at, { query: point }), placeholderData: keepPreviousData });

  function open(id?: string) {
    change({ area: id });
    showMap();
  }

  return (
    <QueryView query={query}>
      {(areas) => {
        const map = <AreasMap point={point} areas={areas} openId={openId} onClose={() => open()} />;
        return (
          <SideBySide
            first={
              <>
                {!isDesk && map}
                <AreaVerdict areas={areas} isChosenPlace={isChosenPlace} onOpen={open} />
                {!isProtected(areas) && <NearbyAreas nearby={areas.nearby} onOpen={open} />}
                <SmallPrint areas={areas} />
              </>
            }
            second={isDesk && map}
          />
        );
      }}
    </QueryView>
  );
}

export function WhereScreen() {
  const t = useMessages(areaMessages);
  const place = usePlace();
  const scroll = useRef<ScrollViewInstance>(null);
  return (
    <Screen title={t.title} width="wide" scrollRef={scroll}>
      <Column gap="s">
        <PlaceChooser place={place} />
        {place.point && (
          <AreasHere
            point={place.point}
            isChosenPlace={place.isChosen}
            showMap={() => scroll.current?.scrollTo({ y: 0 })}
          />
        )}
      </Column>
    </Screen>
  );
}
