import ListChecks from 'lucide-react-native/icons/list-checks';
import { useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, View, type ViewInstance } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../design/Button.tsx';
import { Column } from '../design/layout.tsx';
import { designMessages } from '../design/messages.ts';
import { useMessages } from '../language/messages.ts';
import type { Desk } from './desk.ts';
import { reviewMessages } from './messages.ts';
import { QueueRow } from './QueueRow.tsx';

interface Props {
  desk: Desk;
  onShow(id: string): void;
  /** Gives the rows a scrolling area of their own, which follows the current one. */
  height?: number;
}

export function QueueList({ desk, onShow, height }: Props) {
  const t = useMessages(reviewMessages);
  const { showMore } = useMessages(designMessages);
  const { cards, index, selectedIds, cursor, isLoading } = useStore(desk.store);
  const scroller = useRef<ScrollViewInstance>(null);
  const list = useRef<ViewInstance>(null);

  useEffect(() => {
    const row = list.current?.children?.[index] as ViewInstance | undefined;
    if (height && row) scroller.current?.scrollTo({ y: row.offsetTop - height / 3, animated: false });
  }, [index, height]);

  const rows = (
    <Column gap="s">
      <View role="list" ref={list}>
        {cards.map((card, position) => (
          <QueueRow
            key={card.id}
            card={card}
            isCurrent={position === index}
            isSelected={selectedIds.includes(card.id)}
            onShow={onShow}
            onToggle={desk.toggle}
          />
        ))}
      </View>
      {cursor ? <Button label={showMore} busy={isLoading} onPress={() => desk.load()} /> : null}
    </Column>
  );
  return (
    <Column gap="s" style={{ height }}>
      <Button
        label={selectedIds.length > 0 ? t.selectNone : t.selectPlain}
        icon={ListChecks}
        onPress={desk.togglePlain}
      />
      {height ? <ScrollView ref={scroller}>{rows}</ScrollView> : rows}
    </Column>
  );
}
