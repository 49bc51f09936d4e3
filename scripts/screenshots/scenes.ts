import type { Page } from '@playwright/test';
import { LONG_ACCOUNT, type LongNames } from './long-names.ts';
import { loaded, type Scene } from './visit.ts';

type Act = NonNullable<Scene['act']>;

const control = (page: Page, name: string) => {
  const options = { name: new RegExp(`^(${name})`) };
  return page.getByRole('button', options).or(page.getByRole('radio', options)).or(page.getByRole('checkbox', options));
};

/** Each name is given as "English|Danish". One that ends in a question mark is not there at every width. */
const press =
  (...names: string[]): Act =>
  async (page) => {
    for (const name of names) {
      await loaded(page);
      const found = control(page, name.replace(/\?$/, ''));
      if (!name.endsWith('?') || (await found.count()) > 0) await found.last().click();
    }
  };

const typeSpecies: Act = (page) => page.getByRole('textbox').first().fill('nordlig');

async function fillReport(page: Page) {
  await typeSpecies(page);
  await press('Nordlig sortplettet', 'It is wild|Fundet er vildt', 'Type coordinates|Skriv koordinater')(page);
}

async function saveReport(page: Page) {
  await fillReport(page);
  await press('Save$|Gem$')(page);
  await page.waitForURL(/observations/);
}

type Entry = [name: string, path: string, act?: Act];

const scenesOf = (account: string, entries: Entry[], trouble?: Scene['trouble']): Scene[] =>
  entries.map(([name, path, act]) => ({ name, account, path, act, trouble }));

const plain = (...paths: string[]) => paths.map((path): Entry => [path.slice(1).replace('/', '-'), path]);

/** In order: an account's scenes share a browser, so those that leave a draft or an unsent find come last. */
export const everyScene = ({ speciesId, approvedId, rejectedId, requestId }: LongNames): Scene[] => [
  ...scenesOf('visitor', [
    ['home-visitor', '/'],
    ...plain('/sign-in', '/sign-up', '/forgot-password', '/reset-password', '/terms', '/privacy', '/settings'),
    ...plain('/species', '/where', '/atlas', '/nowhere'),
    ['sign-up-faults', '/sign-up', press('Create account|Opret konto')],
    ['species-matches', '/species?q=nordlig'],
    ['species-no-match', '/species?q=qqqqq'],
    ['species-groups', '/species', press('Group|Gruppe')],
    ['species-page', '/species/1'],
    ['species-page-long', `/species/${speciesId}`],
    ['where-area', '/where', press('Sydvestjyske')],
    ['where-choosing', '/where', press('Choose a place|Vælg et sted')],
    [
      'where-by-keys',
      '/where',
      async (page) => {
        await press('Choose a place|Vælg et sted')(page);
        await page.getByRole('dialog').getByRole('application').press('ArrowLeft');
      },
    ],
    ['finds', '/finds', press('Filters|Filtre?')],
    ['finds-empty', '/finds?from=1900-01-01&to=1900-01-02'],
    ['finds-areas', '/finds', press('Filters|Filtre?', 'Nature area|Naturområde')],
  ]),
  ...scenesOf('member', [
    ['home', '/'],
    ...plain('/report', '/determination', '/observations', '/nearby', '/help'),
    ['observations-map', '/observations', press('Map$|Kort$?')],
    ['observations-life-list', '/observations', press('Life list|Artsliste')],
    ['observations-status', '/observations', press('Search and filter|Søg og filtrér?', 'Status')],
    ['nearby-map', '/nearby?view=map'],
    ['nearby-date', '/nearby', press('Date|Dato')],
    ['request', `/observations/${requestId}`, press('Suggest a species|Foreslå en art')],
    ['request-flag', `/observations/${requestId}`, press('Flag this find|Anmeld fundet')],
    ['forbidden', '/review'],
    ['report-faults', '/report', press('Save$|Gem$')],
    ['report-matches', '/report', typeSpecies],
    ['report-filled', '/report', fillReport],
  ]),
  ...scenesOf(
    'member',
    [
      ['offline-saved', '/report', saveReport],
      ['offline-home', '/'],
      ['offline-observations', '/observations'],
      ['offline-nearby', '/nearby'],
      ['offline-search', '/species?q=dag'],
    ],
    'offline',
  ),
  ...scenesOf('newcomer', [
    ['empty-observations', '/observations'],
    ['empty-inbox', '/inbox'],
    ['empty-blocked', '/blocked'],
    ['first-report', '/report'],
  ]),
  ...scenesOf(
    'newcomer',
    [
      ['failing-species', '/species/1'],
      ['failing-help', '/help'],
    ],
    'failing',
  ),
  ...scenesOf(LONG_ACCOUNT, [
    ...plain('/inbox', '/account'),
    ['observations-long', '/observations'],
    ['find', `/observations/${approvedId}`],
    ['find-photo', `/observations/${approvedId}`, press('Photo 1|Foto 1')],
    ['find-delete', `/observations/${approvedId}`, press('Delete|Slet')],
    ['find-rejected', `/observations/${rejectedId}`],
    ['find-suggested', `/observations/${requestId}`],
    ['find-edit', `/observations/${approvedId}/edit`],
    ['account-password', '/account', press('Change password|Skift adgangskode')],
    ['account-deletion', '/account', press('Delete my account|Slet min konto')],
  ]),
  ...scenesOf('reviewer', [
    ...plain('/review'),
    ['review-long', '/review', press('List$|Liste$?', ' ?Nordlig sortplettet')],
    ['review-list', '/review', press('List$|Liste$?')],
    ['review-reject', '/review', press('Reject|Afvis')],
    ['review-keys', '/review', (page) => page.keyboard.press('?')],
  ]),
  ...scenesOf('manager', [['finds-download', '/finds', press('Download|Hent')]]),
  ...scenesOf('admin', [
    ...plain('/blocked', '/admin', '/admin/flags', '/admin/sensitive-species', '/admin/atlas-projects'),
    ...plain('/admin/data', '/admin/log'),
    ['admin-members', '/admin/members', press('Sommerfugle')],
    ['admin-project', '/admin/atlas-projects', press('Sydvestjyske')],
  ]),
];
