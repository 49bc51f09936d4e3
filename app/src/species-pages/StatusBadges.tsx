import type { Localized } from '@feltbog/core/language';
import { groupName } from '@feltbog/core/species/groups';
import type { SpeciesPage } from '@feltbog/core/species-pages/species-page';
import { Badge } from '../design/Badge.tsx';
import { Row } from '../design/layout.tsx';
import type { Tone } from '../design/theme.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { speciesMessages } from './messages.ts';

const redListCategories: Record<string, Localized & { tone: Tone }> = {
  RE: { tone: 'danger', en: 'Regionally extinct', da: 'Regionalt uddød' },
  CR: { tone: 'danger', en: 'Critically endangered', da: 'Kritisk truet' },
  EN: { tone: 'danger', en: 'Endangered', da: 'Truet' },
  VU: { tone: 'warning', en: 'Vulnerable', da: 'Sårbar' },
  NT: { tone: 'warning', en: 'Near threatened', da: 'Næsten truet' },
  DD: { tone: 'warning', en: 'Data deficient', da: 'Utilstrækkelige data' },
  LC: { tone: 'good', en: 'Least concern', da: 'Livskraftig' },
  NA: { tone: 'neutral', en: 'Not applicable', da: 'Ikke relevant' },
  NE: { tone: 'neutral', en: 'Not evaluated', da: 'Ikke vurderet' },
};

export function StatusBadges({ species: { groupId, redList, isProtected, isInvasive } }: { species: SpeciesPage }) {
  const t = useMessages(speciesMessages);
  const language = useLanguage();
  const category = redListCategories[redList ?? ''];
  return (
    <Row wrap>
      <Badge label={groupName(groupId)[language]} />
      {redList ? (
        <Badge
          tone={category?.tone}
          label={`${t.redList}: ${category ? `${category[language]} (${redList})` : redList}`}
        />
      ) : null}
      {isProtected && <Badge tone="good" label={t.protected} />}
      {isInvasive && <Badge tone="warning" label={t.invasive} />}
    </Row>
  );
}
