import { type Installation, installationApi } from '@feltbog/core/installation/api';
import { api } from '../api/client.ts';
import { storedState } from '../device/stored-state.ts';

/** What the server last said of itself. */
export const useInstallation = storedState<{ known: Installation | null }>('installation', { known: null });

export async function refreshInstallation(): Promise<Installation> {
  const known = await api(installationApi.describe, {});
  await useInstallation.save({ known });
  return known;
}
