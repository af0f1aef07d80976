import { SplashScreen, Stack, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { PillButton } from '@/components/common/buttons';
import { Message } from '@/components/common/Message';
import { ProblemMessage } from '@/components/health/problems';
import { STORE_NAMES, wordingFor } from '@/components/health/wording';
import { DeleteAll } from '@/components/settings/DeleteAll';
import { CentredPage } from '@/components/shell/CentredPage';
import { Shell } from '@/components/shell/Shell';
import { Toast } from '@/components/shell/Toast';
import { launch, runApp } from '@/lib/state/lifecycle';
import { deleteAllData } from '@/lib/state/settingsActions';
import { hideToast, useAppState } from '@/lib/state/store';
import { remedies, storeKind } from '@/lib/state/useProblems';
import { useFontsReady } from '@/lib/ui/fonts';
import { useLook } from '@/lib/ui/look';

void SplashScreen.preventAutoHideAsync();

const BEHIND_SETUP = [
  '(tabs)',
  'settings',
  'feedback',
  'notice',
  'day/[date]',
  'window/[date]/[window]',
  'insight/[id]',
];

/** The stored stage decides which screens exist, so a launch resumes wherever the user left off. */
function Routes(): ReactElement {
  const stage = useAppState((state) => state.settings.setupStage);
  const contentStyle = { backgroundColor: useLook().palette.page };
  const screenOf = { welcome: 'welcome', preferences: 'setup', import: 'importing', access: 'access' };
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle }}>
      <Stack.Protected guard={stage === 'done'}>
        {BEHIND_SETUP.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
        <Stack.Screen
          name="questions"
          options={{
            presentation: 'transparentModal',
            animation: 'fade',
            contentStyle: { backgroundColor: 'transparent' },
          }}
        />
      </Stack.Protected>
      {Object.entries(screenOf).map(([shownAt, name]) => (
        <Stack.Protected key={name} guard={stage === shownAt}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
      <Stack.Protected guard={stage === 'done' || stage === 'access'}>
        <Stack.Screen name="help" />
      </Stack.Protected>
    </Stack>
  );
}

function AppShell({ children }: { children: ReactNode }): ReactElement {
  const unit = useAppState((state) => state.settings.unit);
  const largerText = useAppState((state) => state.settings.largerText);
  const hour24 = useAppState((state) => state.hour24);
  const toast = useAppState((state) => state.toast);
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Shell unit={unit} hour24={hour24} largerText={largerText}>
      {children}
      {toast && <Toast toast={toast} onDone={hideToast} />}
    </Shell>
  );
}

export default function Root(): ReactElement | null {
  useEffect(runApp, []);
  const fontsReady = useFontsReady();
  const loaded = useAppState((state) => state.loaded);
  const failure = useAppState((state) => (state.loaded ? null : state.storageFailure));
  if (!fontsReady || !(loaded || failure)) return null;
  return (
    <AppShell>
      {failure ? (
        <CentredPage>
          <ProblemMessage {...remedies} wording={wordingFor(failure, storeKind)} onRetry={launch}>
            <DeleteAll storeName={STORE_NAMES[storeKind]} onDelete={deleteAllData} />
          </ProblemMessage>
        </CentredPage>
      ) : (
        <Routes />
      )}
    </AppShell>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppShell>
      <CentredPage>
        <Message
          icon="alert-circle-outline"
          title="Something went wrong"
          text="This screen could not be shown. Your data is safe on this phone."
        >
          <PillButton label="Try again" onPress={retry} />
        </Message>
      </CentredPage>
    </AppShell>
  );
}
