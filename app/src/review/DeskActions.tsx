import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Undo from 'lucide-react-native/icons/undo-2';
import { useStore } from 'zustand';
import { Button } from '../design/Button.tsx';
import { useIsDesk } from '../design/theme.ts';
import { useMessages } from '../language/messages.ts';
import type { Desk } from './desk.ts';
import { reviewMessages } from './messages.ts';

interface Props {
  desk: Desk;
  showsCard: boolean;
  onReject(): void;
}

/** While finds are selected, or no card is in view, the main button approves the selection. */
export function DeskActions({ desk, showsCard, onReject }: Props) {
  const t = useMessages(reviewMessages);
  const isDesk = useIsDesk();
  const { cards, index, selectedIds, undoable, sendingIds } = useStore(desk.store);
  const card = cards[index];
  const disabled = !card || card.hasUnseenChange;
  const canUndo = undoable.length + sendingIds.length > 0;
  return (
    <>
      <Button label={t.undo} icon={Undo} iconOnly={!isDesk} disabled={!canUndo} onPress={() => desk.undo()} />
      {showsCard && selectedIds.length === 0 ? (
        <>
          <Button grow kind="danger" label={t.reject} icon={CircleX} disabled={disabled} onPress={onReject} />
          <Button grow kind="main" label={t.approve} icon={BadgeCheck} disabled={disabled} onPress={desk.approve} />
        </>
      ) : (
        <Button
          grow
          kind="main"
          label={t.approveSelected(selectedIds.length)}
          icon={BadgeCheck}
          disabled={selectedIds.length === 0}
          onPress={desk.approveSelected}
        />
      )}
    </>
  );
}
