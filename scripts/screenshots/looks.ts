const WINDOWS = {
  narrow: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1024, height: 768 },
  desk: { width: 1360, height: 860 },
};

export const USUAL_LOOKS = [
  'phone-da-light',
  'phone-en-dark',
  'phone-da-dark-large',
  'narrow-en-light',
  'tablet-da-light',
  'desk-en-light',
  'desk-da-dark',
  'desk-en-dark-large',
];

const LOOK_NAME = /^(narrow|phone|tablet|desk)-(da|en)-(light|dark)(-large)?$/;

/** `large` is the browser's font size at 200%. */
export function readLook(name: string) {
  const [, window, language, theme, large] = name.match(LOOK_NAME) ?? [];
  if (!window) throw new Error(`"${name}" is no look. Its name must match ${LOOK_NAME}`);
  return {
    viewport: WINDOWS[window as keyof typeof WINDOWS],
    locale: language === 'da' ? 'da-DK' : 'en-GB',
    colorScheme: theme as 'light' | 'dark',
    fontSize: large ? 32 : 16,
  };
}
