import type { Observation } from '@feltbog/core/observations/observation';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Button } from '../design/Button.tsx';
import { Column, Fact, Row } from '../design/layout.tsx';
import { formatDistance } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { formatPoint } from '../maps/CoordinateFields.tsx';
import { formatFindDate } from './find-date.ts';
import { observationMessages } from './messages.ts';

export function FindFacts({ find }: { find: Observation }) {
  const t = useMessages(observationMessages);
  const language = useLanguage();
  const details = find.view === 'generalised' ? undefined : find;
  const exact = find.view === 'exact' ? find : undefined;
  const accuracy = exact && exact.accuracyM !== null && `± ${formatDistance(exact.accuracyM, language)}`;
  const facts = [
    [t.date, formatFindDate(find, language)],
    [t.count, details?.count],
    [t.lifeStage, details?.lifeStage && t.lifeStages[details.lifeStage]],
    [t.note, details?.note],
    [t.observer, details?.observer?.displayName],
    [t.source, details?.source && [details.source.name, details.license].filter(Boolean).join(', ')],
    [t.atlasSquare, find.atlasSquare],
    [t.position, exact && formatPoint(exact)],
    [
      t.accuracy,
      accuracy && [accuracy, exact.positionSource && t.sources[exact.positionSource]].filter(Boolean).join(', '),
    ],
  ] as const;
  return (
    <Column gap="none">
      {facts.map(([label, value]) =>
        value ? (
          <Fact key={label} label={label}>
            {value}
          </Fact>
        ) : null,
      )}
      {details?.source?.link ? (
        <Row>
          <Button kind="plain" label={t.openSource} icon={ExternalLink} href={details.source.link} />
        </Row>
      ) : null}
    </Column>
  );
}
