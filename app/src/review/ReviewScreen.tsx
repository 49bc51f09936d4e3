import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Keyboard from 'lucide-react-native/icons/keyboard';
import List from 'lucide-react-native/icons/list';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import { useCallback, useEffect, useRef, useState } from 'react';
import { type ScrollViewInstance, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { SignInEndedNotice } from '../accounts/SignInEndedNotice.tsx';
import { api } from '../api/client.ts';
import { Button } from '../design/Button.tsx';
import { Column, Row } from '../design/layout.tsx';
import { Screen } from '../design/Screen.tsx';
import { useIsDesk } from '../design/theme.ts';
import { hasKeys } from '../device/keys';
import { toastError } from '../language/errors.ts';
import { useMessages } from '../language/messages.ts';
import { DeskActions } from './DeskActions.tsx';
import { DeskStatus } from './DeskStatus.tsx';
import { createDesk } from './desk.ts';
import type { DeskCard } from './desk-state.ts';
import { FindCard } from './FindCard.tsx';
import { KeysSheet } from './KeysSheet.tsx';
import { reviewMessages } from './messages.ts';
import { NoCards } from './NoCards.tsx';
import { QueueFilters } from './QueueFilters.tsx';
import { QueueList } from './QueueList.tsx';
import { RejectSheet } from './RejectSheet.tsx';
import { useKeys } from './use-keys.ts';

const LIST_WIDTH = 320;
/** The header, the filters and the footer. */
const HEIGHT_AROUND_LIST = 300;
const MIN_LIST_HEIGHT = 360;

/** On a desk the list stands beside the card. A phone shows one or the other. */
export function ReviewScreen() {
  const t = useMessages(reviewMessages);
  const isDesk = useIsDesk();
  const listHeight = Math.max(MIN_LIST_HEIGHT, useWindowDimensions().height - HEIGHT_AROUND_LIST);
  const [desk] = useState(() => createDesk(api, toastError));
  const { query, cards, index, waiting, report } = useStore(desk.store);
  const [prefersList, setPrefersList] = useState(false);
  const [rejecting, setRejecting] = useState<DeskCard>();
  const [showsKeys, setShowsKeys] = useState(false);
  const page = useRef<ScrollViewInstance>(null);
  const card = cards[index];
  const showsCard = isDesk || !prefersList;
  const shownId = showsCard && card?.id;

  useEffect(() => void desk.load(), [desk]);
  useEffect(() => {
    if (shownId) page.current?.scrollTo({ y: 0, animated: false });
  }, [shownId]);

  const showFind = useCallback(
    (id: string) => {
      desk.showFind(id);
      setPrefersList(false);
    },
    [desk],
  );
  const startRejecting = () => !card?.hasUnseenChange && setRejecting(card);

  useKeys({
    j: () => desk.move(1),
    k: () => desk.move(-1),
    a: desk.approve,
    r: startRejecting,
    x() {
      if (card) desk.toggle(card);
      desk.move(1);
    },
    s: desk.togglePlain,
    A: desk.approveSelected,
    u: desk.undo,
    c: desk.confirmChange,
    o: () => card && router.push(`/observations/${card.id}`),
    '?': () => setShowsKeys(true),
  });

  const headerAction = isDesk
    ? hasKeys && <Button kind="onDeep" label={t.keys} icon={Keyboard} onPress={() => setShowsKeys(true)} />
    : undefined;
  return (
    <Screen
      title={t.title}
      width="wide"
      scrollRef={page}
      onRefresh={() => desk.restart()}
      headerAction={headerAction}
      footer={<DeskActions desk={desk} showsCard={showsCard} onReject={startRejecting} />}
    >
      <SignInEndedNotice />
      <Column gap="s">
        <QueueFilters query={query} onChange={desk.restart} />
        <Row wrap>
          <DeskStatus waiting={waiting} report={report} />
          {card && !isDesk && (
            <>
              {showsCard && (
                <>
                  <Button
                    label={t.previous}
                    icon={ChevronLeft}
                    iconOnly
                    disabled={index === 0}
                    onPress={() => desk.move(-1)}
                  />
                  <Button
                    label={t.next}
                    icon={ChevronRight}
                    iconOnly
                    disabled={index === cards.length - 1}
                    onPress={() => desk.move(1)}
                  />
                </>
              )}
              <Button
                label={prefersList ? t.showCard : t.showList}
                icon={prefersList ? RectangleVertical : List}
                onPress={() => setPrefersList(!prefersList)}
              />
            </>
          )}
        </Row>
        {!card && <NoCards desk={desk} />}
        {card && (
          <Row gap="l" style={{ alignItems: 'flex-start' }}>
            {(isDesk || prefersList) && (
              <Column grow={!isDesk} style={isDesk && { width: LIST_WIDTH }}>
                <QueueList desk={desk} onShow={showFind} height={isDesk ? listHeight : undefined} />
              </Column>
            )}
            {showsCard && (
              <Column grow>
                <FindCard card={card} onConfirmChange={desk.confirmChange} />
              </Column>
            )}
          </Row>
        )}
      </Column>
      {rejecting && (
        <RejectSheet
          initialReason={rejecting.unsentReason}
          onReject={(reason) => desk.reject(rejecting, reason)}
          onClose={() => setRejecting(undefined)}
        />
      )}
      {showsKeys && <KeysSheet onClose={() => setShowsKeys(false)} />}
    </Screen>
  );
}
