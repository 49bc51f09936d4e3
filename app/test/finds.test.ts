import { readFileSync } from 'node:fs';
import { waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { device, openApp, pickDate, press, see, signedInMember, type, withServer } from './support/phone.ts';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const { writeFileSync } = require('node:fs');
  const fake = require('./fakes/expo-file-system.ts');
  fake.File.downloadFileAsync = async (url, file, { headers }) => {
    writeFileSync(file.uri, await (await fetch(url, { headers })).text());
    return file;
  };
  return { ...fake, Paths: { document: fake.Paths.document, cache: fake.Paths.document } };
});

const server = withServer();

test('a member filters finds, shares the link, and hands a file to the share sheet', async () => {
  const member = await signedInMember(server);
  const robin = await member.speciesId('Rødhals');
  const wanted = await member.report({ speciesId: robin, observedAt: '2025-05-10T10:00:00Z' });
  await member.report({ speciesId: robin, observedAt: '2024-05-10T10:00:00Z' });
  await member.report();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await openApp('/finds');
  await press('Include finds that are not approved yet');
  await see('3 finds');
  await press('Filters (1)');
  await type('Species', 'rødhals');
  await press(/^Rødhals/, 'button');
  await see('2 finds');
  await press('From: Any date');
  await see('No finds match');
  await pickDate('From', new Date('2025-01-01T12:00:00Z'));
  await see('1 find');

  await press('Share link');
  expect(share.mock.lastCall[0].message).toBe(`${server.address}/finds?status=all&speciesId=${robin}&from=2025-01-01`);

  await press('Download');
  device.online = false;
  await press(/^CSV/);
  await waitFor(() => expect(device.toasts).toContain('The server cannot be reached.'));
  device.online = true;
  await press(/^CSV/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const lines = readFileSync(shareAsync.mock.lastCall[0], 'utf8').trim().split('\r\n');
  expect(lines.slice(1)).toEqual([expect.stringContaining(`${wanted.id};Rødhals;`)]);
});
