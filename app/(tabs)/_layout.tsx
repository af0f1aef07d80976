import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { MainTabs } from '@/components/shell/MainTabs';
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

export default function TabsWithPrompt(): ReactElement {
  useEffect(() => onNotificationTap(openTopic), []);
  return (
    <>
      <MainTabs />
      <QuestionsPrompt />
    </>
  );
}
