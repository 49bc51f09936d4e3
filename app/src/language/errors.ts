import { Unreachable } from '@feltbog/core/api/client';
import { errorCatalogue, isErrorCode } from '@feltbog/core/api/errors';
import { Problem } from '@feltbog/core/api/problem';
import type { Language } from '@feltbog/core/language';
import { showToast } from '../device/toast';
import { currentLanguage, defineMessages } from './messages.ts';

const messages = defineMessages({
  en: { unreachable: 'The server cannot be reached.', unexpected: 'Something went wrong. Try again.' },
  da: { unreachable: 'Der er ingen forbindelse til serveren.', unexpected: 'Noget gik galt. Prøv igen.' },
});

export const codeText = (code: string, language: Language) =>
  errorCatalogue[isErrorCode(code) ? code : 'invalid_value'][language];

export function errorText(error: unknown, language: Language): string {
  if (error instanceof Problem) return codeText(error.code, language);
  return messages[language][error instanceof Unreachable ? 'unreachable' : 'unexpected'];
}

export const toastError = (error: unknown) => showToast(errorText(error, currentLanguage()), 'error');
