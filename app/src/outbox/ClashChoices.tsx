import type { Language } from '@feltbog/core/language';
import { ListRow } from '../design/ListRow.tsx';
import { Panel, Section } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { Text } from '../design/Text.tsx';
import { toastError } from '../language/errors.ts';
import { formatDistance, formatInstant } from '../language/format.ts';
import { useLanguage } from '../language/messages.ts';
import { formatPoint } from '../maps/CoordinateFields.tsx';
import { observationMessages } from '../observations/messages.ts';
import { identityLabel } from '../species/identity-label.ts';
import { outbox } from './current-outbox.ts';
import { type FindFields, fieldsOf, type WholeField } from './find-fields.ts';
import { outboxMessages } from './messages.ts';
import type { QueuedFind } from './queued-find.ts';

function describe(fields: FindFields, language: Language): Record<WholeField, [label: string, value: string]> {
  const t = { ...observationMessages[language], ...outboxMessages[language] };
  const { identity, position, lifeStage } = fields;
  return {
    identity: [t.species, identityLabel(identity, language)],
    observedAt: [t.date, formatInstant(fields.observedAt, language)],
    position: [t.position, `${formatPoint(position)} ± ${formatDistance(position.accuracyM, language)}`],
    count: [t.count, String(fields.count)],
    lifeStage: [t.lifeStage, lifeStage ? t.lifeStages[lifeStage] : t.empty],
    note: [t.note, fields.note ?? t.empty],
    hidePlace: [t.hidePlace, fields.hidePlace ? t.yes : t.no],
  };
}

/** Each field that two devices changed, with both values to choose from. */
export function ClashChoices({ queued: { id, base, wanted, clashes } }: { queued: QueuedFind }) {
  const language = useLanguage();
  const t = outboxMessages[language];
  const sides = { mine: describe(wanted, language), theirs: describe(base ? fieldsOf(base) : wanted, language) };
  return (
    <Panel>
      <Notice tone="warning" text={t.conflict} />
      {clashes.map((field) => (
        <Section key={field} title={sides.mine[field][0]}>
          {(['mine', 'theirs'] as const).map((side) => (
            <ListRow
              key={side}
              onPress={() => outbox().settle(id, field, side).catch(toastError)}
              trailing={
                <Text variant="action" color="link">
                  {t.keep}
                </Text>
              }
            >
              <Text variant="small" color="muted">
                {t[side]}
              </Text>
              <Text variant="strong">{sides[side][field][1]}</Text>
            </ListRow>
          ))}
        </Section>
      ))}
    </Panel>
  );
}
