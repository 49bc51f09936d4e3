import { readFileSync } from 'node:fs';
import { hasReferenceData, referenceFile } from '../../core/test/reference-data.ts';
import { hasModel, modelEnv } from '../../scripts/test-model.ts';
import { signUp } from '../../server/test/support/client.ts';
import { addPhoto, device, openApp, press, screen, see, signedInMember, withServer } from './support/phone.ts';

const peacock = referenceFile('butterflies/Aglais_io/001.jpg');

const server = withServer({ env: modelEnv });

async function chooseButterflies() {
  const member = await signedInMember(server);
  await openApp('/determination');
  await press('Butterflies (adult, diurnal)');
  return member;
}

(hasReferenceData && hasModel() ? describe : describe.skip)('with the real model', () => {
  // On a busy machine the model can take more than the app's 20 s to load.
  beforeAll(async () => {
    const form = new FormData();
    form.append('photo', new Blob([readFileSync(peacock)]));
    await (await signUp(server.address)).send('POST', '/recognize', form);
  }, 120_000);

  test('acceptance check 6: Auto-identify shows suggestions with confidence', async () => {
    const member = await chooseButterflies();
    device.pickedAssets = [{ uri: peacock }];
    await press('Photo library');
    await press('Auto-identify');
    expect(await screen.findAllByText(/\d+ %/)).toHaveLength(3);
    await press('Choose Dagpåfugleøje');
    await press(/It is wild/);
    await press('Save');
    await see('Sent');
    expect((await member.get('/observations/mine')).body.items).toMatchObject([
      { status: 'identified', speciesId: '1' },
    ]);
  });

  test('a request from another device is identified later', async () => {
    const member = await signedInMember(server);
    const photoIds = [(await member.upload(readFileSync(peacock))).body.id];
    const { id } = await member.report({ speciesId: undefined, categoryGroupId: 'butterflies', photoIds });
    await openApp(`/observations/${id}`);
    await press('Auto-identify');
    await press('Choose Dagpåfugleøje');
    expect(await see('Identified')).toBeOnTheScreen();
  });
});

test('without the server, automatic identification is unavailable', async () => {
  await chooseButterflies();
  await addPhoto();
  device.online = false;
  await press('Auto-identify');
  expect(await see('Automatic identification unavailable')).toBeOnTheScreen();
});
