import Images from 'lucide-react-native/icons/images';
import { Button } from '../design/Button.tsx';
import { Notice } from '../design/Notice.tsx';
import { formatInstant } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { formatPoint } from '../maps/CoordinateFields.tsx';
import { reportMessages } from './messages.ts';
import type { PhotoOriginChoice } from './use-photo-origin.ts';

export function PhotoOriginNotice({ state, accept, here, elsewhere, hereAndNow }: PhotoOriginChoice) {
  const t = useMessages(reportMessages);
  const language = useLanguage();
  if (!state) return null;
  const { takenAt, position } = state.origin;
  const what = [takenAt && formatInstant(takenAt, language), position && formatPoint(position)]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      {what ? (
        <Notice icon={Images} text={state.isUsed ? t.fromPhoto(what) : t.photoSays(what)}>
          <Button
            kind="plain"
            label={state.isUsed ? t.hereAndNow : t.usePhoto}
            onPress={state.isUsed ? hereAndNow : accept}
          />
        </Notice>
      ) : null}
      {state.asksForPlace && (
        <Notice tone="warning" text={t.photoHasNoPlace}>
          <Button label={t.yesHere} onPress={here} />
          <Button label={t.noElsewhere} onPress={elsewhere} />
        </Notice>
      )}
    </>
  );
}
