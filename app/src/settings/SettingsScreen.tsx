import { accountMessages } from '../accounts/messages.ts';
import { hasServerSetting } from '../api/server-address.ts';
import { Choice } from '../design/Choice.tsx';
import { ListRow } from '../design/ListRow.tsx';
import { Column } from '../design/layout.tsx';
import { Screen } from '../design/Screen.tsx';
import { Text } from '../design/Text.tsx';
import { useMessages } from '../language/messages.ts';
import { settingsMessages } from './messages.ts';
import { usePreferences } from './preferences.ts';
import { ServerSetting } from './ServerSetting.tsx';

export function SettingsScreen() {
  const t = useMessages(settingsMessages);
  const { pages } = useMessages(accountMessages);
  const { language, appearance } = usePreferences();
  const languages = [
    { value: 'device', label: t.device },
    { value: 'da', label: 'Dansk' },
    { value: 'en', label: 'English' },
  ] as const;
  const appearances = (['device', 'light', 'dark'] as const).map((value) => ({ value, label: t[value] }));
  return (
    <Screen title={t.settings} width="narrow">
      <Choice
        label={t.language}
        options={languages}
        value={language}
        onChange={(language) => usePreferences.save({ language })}
      />
      <Choice
        label={t.appearance}
        options={appearances}
        value={appearance}
        onChange={(appearance) => usePreferences.save({ appearance })}
      />
      {hasServerSetting && <ServerSetting />}
      <Column gap="none">
        {(['terms', 'privacy'] as const).map((name) => (
          <ListRow key={name} href={`/${name}`}>
            <Text variant="strong">{pages[name]}</Text>
          </ListRow>
        ))}
      </Column>
    </Screen>
  );
}
