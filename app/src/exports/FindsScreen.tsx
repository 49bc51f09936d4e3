import { exportsApi } from '@feltbog/core/exports/api';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useUnstableGlobalHref } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Share } from 'react-native';
import { pagedQuery, QUIET, refreshRoutes, routeQuery } from '../api/queries.ts';
import { hasServerSetting, serverAddress } from '../api/server-address.ts';
import { Button } from '../design/Button.tsx';
import { Column, Row, SideBySide } from '../design/layout.tsx';
import { Screen } from '../design/Screen.tsx';
import { StaleNotice } from '../design/StaleNotice.tsx';
import { EmptyState } from '../design/states.tsx';
import { useIsDesk } from '../design/theme.ts';
import { useMessages } from '../language/messages.ts';
import { DownloadSheet } from './DownloadSheet.tsx';
import { FilterForm } from './FilterForm.tsx';
import { FindsMap } from './FindsMap.tsx';
import { FindsResults } from './FindsResults.tsx';
import { findsMessages } from './messages.ts';
import { type AddressFilter, useAddressFilter } from './use-address-filter.ts';

const refresh = () => refreshRoutes(exportsApi.finds, exportsApi.overview);

/** A phone has no address bar to copy from. */
function ShareLinkButton() {
  const link = serverAddress() + useUnstableGlobalHref();
  const label = useMessages(findsMessages).shareLink;
  return <Button kind="plain" label={label} icon={Share2} onPress={() => Share.share({ message: link })} />;
}

type Props = ReturnType<typeof useAddressFilter> & { filter: AddressFilter };

function FilteredFinds({ filter, activeCount, change, clear }: Props) {
  const t = useMessages(findsMessages);
  const isDesk = useIsDesk();
  const [showsFilters, setShowsFilters] = useState(false);
  const [isDownloading, setIsDownloading] = useState(false);
  const list = useInfiniteQuery(pagedQuery(exportsApi.finds, { query: filter }));
  const overview = useQuery({ ...routeQuery(exportsApi.overview, { query: filter }), meta: QUIET });
  const hasFinds = Boolean(list.data?.pages[0]?.items.length);

  const form = <FilterForm filter={filter} species={overview.data?.species} onChange={change} />;
  const map = <FindsMap filter={filter} overview={overview.data} onChange={change} />;
  const actions = (
    <Row wrap>
      {!isDesk && (
        <Button
          label={t.filters(activeCount)}
          icon={SlidersHorizontal}
          aria-expanded={showsFilters}
          onPress={() => setShowsFilters(!showsFilters)}
        />
      )}
      {activeCount > 0 && <Button kind="plain" label={t.clearFilters} icon={X} onPress={clear} />}
      {hasServerSetting && <ShareLinkButton />}
    </Row>
  );
  const downloadButton = (
    <Button
      kind="main"
      grow={!isDesk}
      label={t.download}
      icon={Download}
      disabled={!hasFinds}
      onPress={() => setIsDownloading(true)}
    />
  );

  return (
    <Screen
      title={t.finds}
      width="wide"
      onRefresh={refresh}
      headerAction={isDesk && downloadButton}
      footer={!isDesk && downloadButton}
    >
      {isDesk ? (
        <SideBySide
          first={
            <Column gap="s">
              {form}
              {actions}
            </Column>
          }
          second={map}
        />
      ) : (
        <>
          {actions}
          {showsFilters && form}
          {map}
        </>
      )}
      {list.data && <StaleNotice query={list.error ? list : overview} />}
      <FindsResults filter={filter} list={list} overview={overview.data} onChange={change} />
      {isDownloading && <DownloadSheet filter={filter} onClose={() => setIsDownloading(false)} />}
    </Screen>
  );
}

export function FindsScreen() {
  const t = useMessages(findsMessages);
  const { filter, ...address } = useAddressFilter();
  if (filter) return <FilteredFinds filter={filter} {...address} />;
  return (
    <Screen title={t.finds}>
      <EmptyState icon={CircleAlert} title={t.badAddress}>
        <Button label={t.clearFilters} onPress={address.clear} />
      </EmptyState>
    </Screen>
  );
}
