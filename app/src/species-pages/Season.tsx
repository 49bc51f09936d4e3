import { useState } from 'react';
import { Button } from '../design/Button.tsx';
import { Column, Fact, Row, Section } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { formatNumber, MONTHS } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { speciesMessages } from './messages.ts';
import { monthOfWeek, WeekGraph } from './WeekGraph.tsx';

/** The week graph, with the same in words and as a table. */
export function Season({ weeks }: { weeks: number[] }) {
  const t = useMessages(speciesMessages);
  const language = useLanguage();
  const [showsNumbers, setShowsNumbers] = useState(false);
  const withFinds = weeks.map((count, index) => ({ week: index + 1, count })).filter(({ count }) => count > 0);
  if (withFinds.length === 0) return null;
  const peak = weeks.indexOf(Math.max(...weeks)) + 1;
  return (
    <Section title={t.season}>
      <WeekGraph weeks={weeks} label={t.season} />
      <Row wrap gap="none" style={{ justifyContent: 'space-between' }}>
        <Text variant="small" color="muted">
          {t.peak(peak, MONTHS[language][monthOfWeek(peak)] ?? '')}
        </Text>
        <Button
          kind="plain"
          label={showsNumbers ? t.hideNumbers : t.showNumbers}
          aria-expanded={showsNumbers}
          onPress={() => setShowsNumbers(!showsNumbers)}
        />
      </Row>
      {showsNumbers && (
        <Column gap="none">
          {withFinds.map(({ week, count }) => (
            <Fact key={week} label={t.week(week)}>
              {formatNumber(count, language)}
            </Fact>
          ))}
        </Column>
      )}
    </Section>
  );
}
