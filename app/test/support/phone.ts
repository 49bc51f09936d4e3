import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { notifyManager } from '@tanstack/react-query';
import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { accountsApi } from '../../../core/src/accounts/api.ts';
import { apiClient, PASSWORD, plainPhoto, signUp } from '../../../server/test/support/client.ts';
import { serveInProcess } from '../../../server/test/support/command-line.ts';
import { beginSession, forgetSession } from '../../src/accounts/signing.ts';
import { api } from '../../src/api/client.ts';
import { queryClient } from '../../src/api/queries.ts';
import { usePreferences } from '../../src/settings/preferences.ts';
import { device } from '../fakes/device.ts';

export { act, device, fireEvent, screen };

// An answer that comes while renderRouter has fake timers on would otherwise never be announced.
const realSetTimeout = setTimeout;
notifyManager.setScheduler((announce) => realSetTimeout(announce, 0));

configure({ asyncUtilTimeout: 20_000 });

/** Gives a test file a real server, and each test a signed-out phone that is set to use it. */
export function withServer(options = {}) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await serveInProcess(options));
    server.visitor = apiClient(server.address);
    await usePreferences.save({ serverUrl: server.address });
  });
  beforeEach(async () => {
    Object.assign(device, { online: true, locationAllowed: true, cameraAllowed: true, toasts: [] });
    await forgetSession();
  });
  afterAll(async () => {
    queryClient.clear();
    await server.stop();
    rmSync(device.folder, { recursive: true });
  });
  return server;
}

/** Starts the whole app through its real router. */
export async function openApp(initialUrl = '/') {
  await renderRouter('./src/app', { initialUrl });
  // renderRouter turns fake timers on, and a real server needs real time.
  jest.useRealTimers();
  // The server answers when it will, not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

/** A new account, signed in on the phone, with an API client of its own. */
export async function signedInMember(server) {
  const member = await signUp(server.address);
  await beginSession(() => api(accountsApi.signIn, { body: { email: member.email, password: PASSWORD } }));
  return member;
}

export const press = async (name, role = /button|link|radio|checkbox/) =>
  fireEvent.press((await screen.findAllByRole(role, { name }))[0]);

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

export const see = (text) => screen.findByText(text);

export async function addPhoto(source = 'Photo library') {
  const uri = join(device.folder, 'original.jpg');
  writeFileSync(uri, await plainPhoto(3000, 2000));
  device.pickedAssets = [{ uri }];
  await press(source);
  await screen.findByLabelText(/^Photo \d of/);
}

export async function pickDate(label, date) {
  if (Platform.OS === 'ios') return fireEvent(await screen.findByLabelText(label), 'valueChange', {}, date);
  await press(/^\d+ \w+ \d{4}$/);
  await act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
}
