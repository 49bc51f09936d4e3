import type { CreditedPhoto } from '@feltbog/core/species-pages/species-page';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Strip } from '../design/layout.tsx';
import { Sheet } from '../design/Sheet.tsx';
import { Touchable } from '../design/Touchable.tsx';
import { useColors } from '../design/theme.ts';
import { outOfTabOrder, radioGroupKeys } from '../device/focus';
import { useMessages } from '../language/messages.ts';
import { photoMessages } from '../photos/messages.ts';
import { PhotoImage } from '../photos/PhotoImage.tsx';
import { CreditLine } from './CreditLine.tsx';
import { speciesMessages } from './messages.ts';

function Credit({ photo: { author, license, source, observationId } }: { photo: CreditedPhoto }) {
  const t = useMessages(speciesMessages);
  const by = author ?? (source ? undefined : t.aMember);
  const link = { label: source?.name ?? t.seeFind, href: source?.link ?? `/observations/${observationId}` };
  return <CreditLine text={`${t.photoBy}: ${[by, license].filter(Boolean).join(', ')}.`} link={link} />;
}

/** One photo large with its credit, and all of them small to choose from. */
export function SpeciesPhotos({ photos }: { photos: CreditedPhoto[] }) {
  const t = useMessages(photoMessages);
  const colors = useColors();
  const { height } = useWindowDimensions();
  const [chosenId, setChosenId] = useState<string>();
  const [enlarged, setEnlarged] = useState(false);
  const chosen = photos.find(({ id }) => id === chosenId) ?? photos[0];
  if (!chosen) return null;
  const labelOf = (photo: CreditedPhoto) => t.photo(photos.indexOf(photo) + 1, photos.length);

  return (
    <Column gap="none">
      <Touchable onPress={() => setEnlarged(true)}>
        <PhotoImage
          id={chosen.id}
          size="medium"
          label={labelOf(chosen)}
          style={{ width: '100%', aspectRatio: 4 / 3 }}
        />
      </Touchable>
      <Credit photo={chosen} />
      {photos.length > 1 && (
        <Strip role="radiogroup" {...radioGroupKeys('choose')}>
          {photos.map((photo) => (
            <Touchable
              key={photo.id}
              role="radio"
              aria-label={labelOf(photo)}
              aria-checked={photo === chosen}
              onPress={() => setChosenId(photo.id)}
              {...(photo !== chosen && outOfTabOrder)}
            >
              <PhotoImage
                id={photo.id}
                size="thumb"
                label=""
                style={{ width: 68, height: 68, borderColor: colors.ink, borderWidth: photo === chosen ? 3 : 0 }}
              />
            </Touchable>
          ))}
        </Strip>
      )}
      {enlarged && (
        <Sheet wide closesOutside title={labelOf(chosen)} onClose={() => setEnlarged(false)}>
          <PhotoImage
            id={chosen.id}
            size="full"
            label={labelOf(chosen)}
            contain
            style={{ width: '100%', height: height * 0.7 }}
          />
        </Sheet>
      )}
    </Column>
  );
}
