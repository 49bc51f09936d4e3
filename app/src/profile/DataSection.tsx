import { routeUrl } from '@feltbog/core/api/url';
import { profileApi } from '@feltbog/core/profile/api';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button } from '../design/Button.tsx';
import { Row, Section } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { download } from '../device/download';
import { useMessages } from '../language/messages.ts';
import { DeletionSheet } from './DeletionSheet.tsx';
import { profileMessages } from './messages.ts';

const archive = { url: routeUrl(profileApi.download, {}), fileName: 'feltbog-data.zip' };

export function DataSection() {
  const t = useMessages(profileMessages);
  const { mutate, isPending } = useMutation({ mutationFn: download });
  const [deleting, setDeleting] = useState(false);
  return (
    <Section title={t.yourData}>
      <Text color="muted">{t.dataText}</Text>
      <Row wrap>
        <Button grow label={t.download} icon={Download} busy={isPending} onPress={() => mutate(archive)} />
        <Button grow kind="danger" label={t.deleteAccount} icon={Trash} onPress={() => setDeleting(true)} />
      </Row>
      {deleting && <DeletionSheet onClose={() => setDeleting(false)} />}
    </Section>
  );
}
