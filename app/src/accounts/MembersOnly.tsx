import { hasRole, type Role } from '@feltbog/core/accounts/user';
import { Redirect } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { type ComponentType, useState } from 'react';
import { Screen } from '../design/Screen.tsx';
import { EmptyState } from '../design/states.tsx';
import { codeText } from '../language/errors.ts';
import { useLanguage } from '../language/messages.ts';
import { useSignInHref } from './return-path.ts';
import { useUser } from './session.ts';

/** A screen that sends visitors to sign in and then back, and turns away members who lack a role. */
export function membersOnly(Content: ComponentType, role?: Role) {
  return function MembersOnly() {
    const user = useUser();
    const language = useLanguage();
    const signInHref = useSignInHref();
    const [cameAsMember] = useState(user !== null);
    if (!user) return <Redirect href={cameAsMember ? '/' : signInHref} />;
    if (!role || hasRole(user, role)) return <Content key={user.id} />;
    return (
      <Screen title="Feltbog">
        <EmptyState icon={Lock} title={codeText('forbidden', language)} />
      </Screen>
    );
  };
}
