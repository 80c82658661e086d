import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '../../components/TabBar';
import { useOfflinePrefetch } from '../../hooks/useOfflinePrefetch';
import { usePurchaseSync } from '../../hooks/usePurchaseSync';
import { useRunningAnalysisPolling } from '../../hooks/useRunningAnalysisPolling';

export default function TabsLayout() {
  useOfflinePrefetch();
  useRunningAnalysisPolling();
  usePurchaseSync();

  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="history" />
      <Tabs.Screen name="blacklist" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
