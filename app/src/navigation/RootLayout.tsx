import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { queryClient } from '../api/queries.ts';
import { useColors, useIsDesk } from '../design/theme.ts';
import { Toasts } from '../device/toast';
import { SideNavigation } from './SideNavigation.tsx';
import { startApp } from './start-app.ts';

export function RootLayout() {
  const colors = useColors();
  const isDesk = useIsDesk();
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const started = startApp().finally(() => setReady(true));
    return () => void started.then((stop) => stop());
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="light" />
      <View style={{ flex: 1, flexDirection: 'row', backgroundColor: colors.deep }}>
        {ready && isDesk && <SideNavigation />}
        <View style={{ flex: 1 }}>
          {ready && <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.ground } }} />}
        </View>
      </View>
      <Toasts />
    </QueryClientProvider>
  );
}
