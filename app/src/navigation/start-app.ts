import { focusManager, onlineManager } from '@tanstack/react-query';
import { followOtherTabs, loadSession, refreshAccount } from '../accounts/signing.ts';
import { refreshAtlasProjects } from '../atlas/stored-projects.ts';
import { loadFonts } from '../design/fonts.ts';
import { keepAppOnDevice, lookForNewVersion } from '../device/installed-app';
import { watchConnection, watchForeground } from '../device/network.ts';
import { refreshInstallation, useInstallation } from '../installation/installation.ts';
import { announceNewVersion } from '../installation/NewVersionNotice.tsx';
import { toastError } from '../language/errors.ts';
import { followNameList } from '../name-list/device-names.ts';
import { catchUpOutbox, startOutbox } from '../outbox/current-outbox.ts';
import { useOuting } from '../report/outing.ts';
import { recoverPendingPhotos } from '../report/pending-photos.ts';
import { usePreferences } from '../settings/preferences.ts';

function catchUp() {
  // Without the server, the app goes on with what it last knew.
  void Promise.allSettled([
    catchUpOutbox(),
    refreshInstallation(),
    refreshAccount(),
    refreshAtlasProjects(),
    lookForNewVersion(),
  ]);
}

/** Reads what the first screen needs from the device, and starts the background work. Gives the way to stop it. */
export async function startApp(): Promise<() => void> {
  await Promise.allSettled([
    loadFonts(),
    usePreferences.load(),
    useInstallation.load(),
    useOuting.load(),
    loadSession(),
  ]);
  keepAppOnDevice(announceNewVersion);
  const stops = [
    await startOutbox(),
    followOtherTabs(),
    followNameList(),
    watchConnection((online) => {
      onlineManager.setOnline(online);
      if (online) catchUp();
    }),
    watchForeground((active) => {
      focusManager.setFocused(active);
      if (active) catchUp();
    }),
  ];
  await recoverPendingPhotos().catch(toastError);
  return () => {
    for (const stop of stops) stop();
  };
}
