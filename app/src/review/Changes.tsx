import type { Language } from '@feltbog/core/language';
import { distanceM } from '@feltbog/core/observations/position';
import { type ChangedField, changedFields, type FindState } from '@feltbog/core/review/history';
import { Column } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { formatDistance, formatInstant } from '../language/format.ts';
import { useLanguage } from '../language/messages.ts';
import { observationMessages } from '../observations/messages.ts';
import { identityLabel } from '../species/identity-label.ts';
import { historyMessages } from './history-messages.ts';

interface Props {
  before: FindState;
  after: FindState;
}

function changeText(field: ChangedField, { before, after }: Props, language: Language): string {
  const t = historyMessages[language];
  const fromTo = (text: (state: FindState) => string | number | null) =>
    [before, after].map((state) => text(state) ?? t.nothing).join(' → ');
  const photosOnlyIn = (one: FindState, other: FindState) =>
    one.photoIds.filter((id) => !other.photoIds.includes(id)).length;

  switch (field) {
    case 'species':
      return fromTo((state) => identityLabel(state, language));
    case 'date':
      return fromTo(({ observedAt }) => formatInstant(observedAt, language));
    case 'position':
      return t.moved(formatDistance(distanceM(before, after), language));
    case 'accuracy':
      return fromTo(({ accuracyM }) => (accuracyM === null ? null : formatDistance(accuracyM, language)));
    case 'lifeStage':
      return fromTo(({ lifeStage }) => lifeStage && observationMessages[language].lifeStages[lifeStage]);
    case 'photos': {
      const [added, removed] = [photosOnlyIn(after, before), photosOnlyIn(before, after)];
      return [added && t.added(added), removed && t.removed(removed)].filter(Boolean).join(', ');
    }
    case 'hiding':
      return fromTo(({ hidden }) => (hidden ? t.hidden : t.shown));
    default:
      return fromTo((state) => state[field]);
  }
}

/** One line for each thing that differs between two versions of a find. */
export function Changes(versions: Props) {
  const language = useLanguage();
  return (
    <Column gap="xs" style={{ flexShrink: 1 }}>
      {changedFields(versions.before, versions.after).map((field) => (
        <Text key={field} variant="small">
          <Text variant="label">{historyMessages[language].fields[field]}:</Text>{' '}
          {changeText(field, versions, language)}
        </Text>
      ))}
    </Column>
  );
}
