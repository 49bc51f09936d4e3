import { type LegalPage, operationsApi } from '@feltbog/core/operations/api';
import { useQuery } from '@tanstack/react-query';
import { accountMessages } from '../accounts/messages.ts';
import { routeQuery } from '../api/queries.ts';
import { Column } from '../design/layout.tsx';
import { Screen } from '../design/Screen.tsx';
import { QueryView } from '../design/states.tsx';
import { Text } from '../design/Text.tsx';
import { space } from '../design/theme.ts';
import { useLanguage, useMessages } from '../language/messages.ts';

const HEADING_SPACE = { marginTop: space.s, marginBottom: -space.s };
const HEADING_MARK = /^#+ /;

/** Headings and paragraphs, each with its place in the text as its key. */
const blocksOf = (text: string) =>
  text
    .split(/\n\s*\n|^(#+ .*)$/m)
    .map((block = '', key) => ({
      key,
      isHeading: HEADING_MARK.test(block),
      words: block.replace(HEADING_MARK, '').trim(),
    }))
    .filter(({ words }) => words);

function LegalScreen({ name }: { name: LegalPage }) {
  const query = useQuery(routeQuery(operationsApi.legalPage, { params: { name }, query: { language: useLanguage() } }));
  return (
    <Screen title={useMessages(accountMessages).pages[name]}>
      <QueryView query={query}>
        {({ text }) => (
          <Column>
            {blocksOf(text).map(({ key, isHeading, words }) => (
              <Text
                key={key}
                selectable
                {...(isHeading && { variant: 'heading', headingLevel: 2, style: HEADING_SPACE })}
              >
                {words}
              </Text>
            ))}
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}

export const TermsScreen = () => <LegalScreen name="terms" />;

export const PrivacyScreen = () => <LegalScreen name="privacy" />;
