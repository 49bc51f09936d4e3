import type { Localized } from '../language.ts';
import type { AreaKind } from './area.ts';

export const areaKindNames: Record<AreaKind, Localized> = {
  nationalPark: { en: 'National park', da: 'Nationalpark' },
  birdProtection: { en: 'Bird protection area', da: 'Fuglebeskyttelsesområde' },
  habitat: { en: 'Habitat area', da: 'Habitatområde' },
  protected: { en: 'Protected area', da: 'Fredet område' },
  reserve: { en: 'Reserve', da: 'Reservat' },
  natureSite: { en: 'Nature site', da: 'Naturområde' },
  ramsar: { en: 'Ramsar site', da: 'Ramsarområde' },
  paragraph3: { en: 'Protected nature (§3)', da: 'Beskyttet natur (§3)' },
  municipality: { en: 'Municipality', da: 'Kommune' },
};
