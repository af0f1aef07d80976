import { SplashScreen, Stack, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { PillButton } from '@/components/common/buttons';
import { Message } from '@/components/common/Message';
import { NOTHING_DELETED } from '@/components/common/wording';
import { ProblemMessage } from '@/components/health/problems';
import { STORE_NAMES, wordingFor, REMEDY_LABELS } from '@/components/health/wording';
import { DeleteAll } from '@/components/settings/DeleteAll';
import { CentredPage } from '@/components/shell/CentredPage';
import { Flash } from '@/components/shell/Flash';
import { Shell } from '@/components/shell/Shell';
import { useStackOptions } from '@/components/shell/SubPage';
import { TITLES } from '@/components/shell/titles';
import { launch, runApp } from '@/lib/state/lifecycle';
import { deleteAllData } from '@/lib/state/settingsActions';
import { hideFlash, useAppState } from '@/lib/state/store';
import { storeKind, useSyncProblem } from '@/lib/state/useProblems';
import { useSettings } from '@/lib/state/useSettings';
import { useFontsReady } from '@/lib/ui/fonts';

void SplashScreen.preventAutoHideAsync();

const { help, privacy, questions, ...BEHIND_SETUP } = TITLES;

const NO_HEADER = { headerShown: false };

/** The stored stage decides which screens exist, so a launch resumes wherever the user left off. */
function Routes(): ReactElement {
  const stage = useSettings((settings) => settings.setupStage);
  const importing = stage === 'import' || stage === 'access';
  const setupScreens = { welcome: stage === 'welcome', setup: stage === 'preferences', importing };
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={stage === 'done'}>
        <Stack.Screen name="(tabs)" options={NO_HEADER} />
        {Object.entries(BEHIND_SETUP).map(([name, title]) => (
          <Stack.Screen key={name} name={name} options={{ title }} />
        ))}
        <Stack.Screen
          name="questions"
          options={{
            ...NO_HEADER,
            title: questions,
            presentation: 'transparentModal',
            animation: 'fade',
            contentStyle: { backgroundColor: 'transparent' },
          }}
        />
      </Stack.Protected>
      {Object.entries(setupScreens).map(([name, shown]) => (
        <Stack.Protected key={name} guard={shown}>
          <Stack.Screen name={name} options={NO_HEADER} />
        </Stack.Protected>
      ))}
      <Stack.Protected guard={stage === 'done' || importing}>
        <Stack.Screen name="help" options={{ title: help }} />
      </Stack.Protected>
      <Stack.Screen name="privacy" options={{ title: privacy }} />
    </Stack>
  );
}

function AppShell({ children }: { children: ReactNode }): ReactElement {
  const unit = useSettings((settings) => settings.unit);
  const largerText = useSettings((settings) => settings.largerText);
  const hour24 = useAppState((state) => state.hour24);
  const flash = useAppState((state) => state.flash);
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Shell unit={unit} hour24={hour24} largerText={largerText}>
      {children}
      {flash && <Flash flash={flash} onDone={hideFlash} />}
    </Shell>
  );
}

/** For a fault that leaves nothing to show. Deleting is offered only where the stored data is the trouble. */
function Unopened(): ReactElement | null {
  const { problem, ...props } = useSyncProblem();
  return (
    problem && (
      <CentredPage>
        <ProblemMessage {...props} wording={wordingFor(problem, storeKind)} onRetry={launch}>
          {(problem === 'unreadable' || problem === 'newer') && (
            <DeleteAll storeName={STORE_NAMES[storeKind]} onDelete={deleteAllData} />
          )}
        </ProblemMessage>
      </CentredPage>
    )
  );
}

export default function Root(): ReactElement | null {
  useEffect(runApp, []);
  const fontsReady = useFontsReady();
  const loaded = useAppState((state) => state.loaded);
  const unopened = useAppState(
    ({ fault, snapshot }) => fault !== null && (!loaded || (!snapshot && fault.kind === 'unreadable')),
  );
  if (!fontsReady || !(loaded || unopened)) return null;
  return <AppShell>{unopened ? <Unopened /> : <Routes />}</AppShell>;
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppShell>
      <CentredPage>
        <Message
          icon="alert-circle-outline"
          title="Something went wrong"
          text={`This screen could not be shown. ${NOTHING_DELETED}\n\nCause: ${error}`}
        >
          <PillButton label={REMEDY_LABELS.retry} onPress={retry} />
        </Message>
      </CentredPage>
    </AppShell>
  );
}
