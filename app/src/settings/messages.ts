import { defineMessages } from '../language/messages.ts';

export const settingsMessages = defineMessages({
  en: {
    settings: 'Settings',
    language: 'Language',
    appearance: 'Appearance',
    device: 'As the device',
    light: 'Light',
    dark: 'Dark',
    server: 'Server address',
    serverHint: 'The address of your society’s Feltbog, such as https://feltbog.example.',
    connect: 'Connect',
    connected: 'Connected',
  },
  da: {
    settings: 'Indstillinger',
    language: 'Sprog',
    appearance: 'Udseende',
    device: 'Som enheden',
    light: 'Lyst',
    dark: 'Mørkt',
    server: 'Serveradresse',
    serverHint: 'Adressen på din forenings Feltbog, fx https://feltbog.example.',
    connect: 'Forbind',
    connected: 'Forbundet',
  },
});
