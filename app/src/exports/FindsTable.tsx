import type { Observation } from '@feltbog/core/observations/observation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { Touchable } from '../design/Touchable.tsx';
import { space, useColors, useWidthForText } from '../design/theme.ts';
import { formatDistance } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { FindName } from '../observations/FindName.tsx';
import { FindRow } from '../observations/FindRow.tsx';
import { formatFindDate } from '../observations/find-date.ts';
import { HiddenBadge } from '../observations/HiddenBadge.tsx';
import { observationMessages } from '../observations/messages.ts';
import { StatusBadge } from '../observations/StatusBadge.tsx';
import { findsMessages } from './messages.ts';

const WIDTHS = { species: 7, date: 4.3, count: 1.5, accuracy: 2.7, square: 2.8, observer: 4.3, status: 4.2 };
const MIN_WIDTH_FOR_TABLE = 1240;

type Cells = Record<keyof typeof WIDTHS, ReactNode>;

function TableRow({ cells, isHeader }: { cells: Cells; isHeader?: boolean }) {
  const colors = useColors();
  const rule = { borderBottomWidth: isHeader ? 2 : 1, borderColor: isHeader ? colors.outline : colors.rule };
  return (
    <Row role="row" style={[rule, { paddingVertical: space.xs }]}>
      {Object.entries(WIDTHS).map(([column, flex]) => {
        const content = cells[column as keyof Cells];
        return (
          <View key={column} role={isHeader ? 'columnheader' : 'cell'} style={{ flex }}>
            {typeof content === 'object' ? content : <Text variant={isHeader ? 'label' : 'small'}>{content}</Text>}
          </View>
        );
      })}
    </Row>
  );
}

function FindCells({ find }: { find: Observation }) {
  const language = useLanguage();
  const open = find.view === 'generalised' ? undefined : find;
  const cells = {
    species: (
      <Touchable href={`/observations/${find.id}`} style={{ justifyContent: 'center' }}>
        <FindName find={find} />
      </Touchable>
    ),
    // The order is by day, so times of day would look shuffled.
    date: formatFindDate(open?.timePrecision === 'time' ? { ...open, timePrecision: 'day' } : find, language),
    count: open?.count,
    accuracy: find.view === 'exact' ? find.accuracyM && formatDistance(find.accuracyM, language) : '10 × 10 km',
    square: find.atlasSquare,
    observer: open?.observer?.displayName ?? open?.source?.name,
    status: (
      <Row wrap gap="xs">
        <StatusBadge status={find.status} />
        <HiddenBadge find={find} />
      </Row>
    ),
  };
  return <TableRow cells={cells} />;
}

/** A table where its columns fit, and otherwise a list. */
export function FindsTable({ finds }: { finds: Observation[] }) {
  const t = useMessages(findsMessages);
  const { date, count, accuracy, atlasSquare } = useMessages(observationMessages);
  const headings = {
    species: t.species,
    date,
    count,
    accuracy,
    square: atlasSquare,
    observer: t.observerOrSource,
    status: t.status,
  };
  return useWidthForText() >= MIN_WIDTH_FOR_TABLE ? (
    <Column gap="none" role="table" aria-label={t.finds}>
      <TableRow isHeader cells={headings} />
      {finds.map((find) => (
        <FindCells key={find.id} find={find} />
      ))}
    </Column>
  ) : (
    <Column gap="none">
      {finds.map((find) => (
        <FindRow key={find.id} find={find} />
      ))}
    </Column>
  );
}
