import Compass from 'lucide-react-native/icons/compass';
import { Button } from '../design/Button.tsx';
import { Screen } from '../design/Screen.tsx';
import { EmptyState } from '../design/states.tsx';
import { defineMessages, useMessages } from '../language/messages.ts';

const messages = defineMessages({
  en: { title: 'This page does not exist', home: 'Go to Home' },
  da: { title: 'Siden findes ikke', home: 'Gå til forsiden' },
});

export function NotFoundScreen() {
  const t = useMessages(messages);
  return (
    <Screen title="Feltbog">
      <EmptyState icon={Compass} title={t.title}>
        <Button label={t.home} href="/" />
      </EmptyState>
    </Screen>
  );
}
