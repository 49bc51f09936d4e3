import { PHOTO_LICENSES, type PhotoLicense } from '@feltbog/core/accounts/user';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { Button } from '../design/Button.tsx';
import { Choice } from '../design/Choice.tsx';
import { useMessages } from '../language/messages.ts';
import { accountMessages } from './messages.ts';

export const emailInput = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function usePasswordInput(autoComplete: 'current-password' | 'new-password') {
  const t = useMessages(accountMessages);
  const [shown, setShown] = useState(false);
  return {
    autoComplete,
    autoCapitalize: 'none',
    autoCorrect: false,
    secureTextEntry: !shown,
    after: (
      <Button
        label={shown ? t.hidePassword : t.showPassword}
        icon={shown ? EyeOff : Eye}
        iconOnly
        onPress={() => setShown(!shown)}
      />
    ),
  } as const;
}

export function PhotoLicenseChoice(props: {
  hint?: string;
  value: PhotoLicense | undefined;
  onChange(license: PhotoLicense | undefined): void;
}) {
  const t = useMessages(accountMessages);
  const options = PHOTO_LICENSES.map((value) => ({
    value,
    label: value === 'All rights reserved' ? t.allRightsReserved : value,
  }));
  return <Choice label={t.photoLicense} options={options} {...props} />;
}
