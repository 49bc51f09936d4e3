import { Unreachable } from '@feltbog/core/api/client';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { errorText } from '../language/errors.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { Button } from './Button.tsx';
import { designMessages } from './messages.ts';
import { Notice } from './Notice.tsx';

/** Says that a query has failed, above what can be shown all the same. */
export function StaleNotice({ query: { error, refetch } }: { query: { error: unknown; refetch(): unknown } }) {
  const t = useMessages(designMessages);
  const language = useLanguage();
  if (!error) return null;
  const offline = error instanceof Unreachable;
  return (
    <Notice tone="warning" icon={offline ? WifiOff : undefined} text={offline ? t.offline : errorText(error, language)}>
      <Button label={t.tryAgain} onPress={() => refetch()} />
    </Notice>
  );
}
