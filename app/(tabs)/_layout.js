import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '../../components/TabBar';
import { useOfflinePrefetch } from '../../hooks/useOfflinePrefetch';
import { useRunningAnalysisPolling } from '../../hooks/useRunningAnalysisPolling';

export default function TabsLayout() {
  useOfflinePrefetch();
  useRunningAnalysisPolling();

  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="history" />
      <Tabs.Screen name="blacklist" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
