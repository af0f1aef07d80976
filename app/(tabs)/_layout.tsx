import { router, useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useEffect, type ReactElement } from 'react';
import { TabBar, TABS } from '@/components/shell/TabBar';
import { onNotificationTap } from '@/lib/state/device';
import { useQuestions } from '@/lib/state/useQuestions';

function openTopic(topic: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(topic === 'insight' ? '/insights' : '/');
}

/** Opens the daily questions once each evening, but never over another screen. */
function QuestionsPrompt(): null {
  const { due } = useQuestions();
  const focused = useIsFocused();
  useEffect(() => {
    if (due && focused) router.navigate('/questions');
  }, [due, focused]);
  return null;
}

export default function TabsLayout(): ReactElement {
  useEffect(() => onNotificationTap(openTopic), []);
  return (
    <>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {Object.entries(TABS).map(([name, { title }]) => (
          <Tabs.Screen key={name} name={name} options={{ title }} />
        ))}
      </Tabs>
      <QuestionsPrompt />
    </>
  );
}
