import { useState } from 'react';
import type { PhotoOrigin } from '../photos/photo-origin.ts';
import type { DraftForm } from './draft.ts';
import type { GpsPosition } from './use-gps-position.ts';

/** A photo older than this says nothing for the place where the device is now. */
const RECENT_MS = 60 * 60_000;

export type PhotoOriginChoice = ReturnType<typeof usePhotoOrigin>;

/** Fills in a find's date and place from its first library photo. What the member has set is only offered a change. */
export function usePhotoOrigin({ getValues, setValue, formState }: DraftForm, gps: GpsPosition, isNow: () => boolean) {
  const [state, setState] = useState<{ origin: PhotoOrigin; isUsed: boolean; asksForPlace: boolean }>();
  const options = { shouldValidate: formState.isSubmitted };

  function clearPosition() {
    gps.stop();
    setValue('position', null);
  }

  function apply(origin: PhotoOrigin, mayAsk: boolean) {
    const { takenAt, position } = origin;
    if (takenAt) setValue('observedAt', takenAt, options);
    if (position) {
      gps.stop();
      setValue('position', position, options);
    } else if (mayAsk && takenAt && Date.now() - Date.parse(takenAt) > RECENT_MS) clearPosition();
    setState({ origin, isUsed: true, asksForPlace: mayAsk && !position });
  }

  const answerPlace = (act: () => void) => () => {
    act();
    setState((current) => current && { ...current, asksForPlace: false });
  };

  return {
    state,
    consider(origin: PhotoOrigin) {
      const source = getValues('position')?.positionSource ?? 'gps';
      if (isNow() && source === 'gps' && getValues('photoIds').length === 0) apply(origin, true);
      else if (source !== 'photo' && (origin.takenAt || origin.position))
        setState({ origin, isUsed: false, asksForPlace: false });
    },
    accept: () => state && apply(state.origin, false),
    here: answerPlace(gps.follow),
    elsewhere: answerPlace(() => getValues('position')?.positionSource !== 'hand' && clearPosition()),
    hereAndNow() {
      setValue('observedAt', new Date().toISOString(), options);
      if (getValues('position')?.positionSource === 'photo') setValue('position', null);
      gps.follow();
      setState(undefined);
    },
  };
}
