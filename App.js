import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Portal } from 'react-native-paper';
import { QuestionDialog } from './src/components/DialogCard.js';
import { UnderOverlays } from './src/components/Overlay.js';
import AppFrame from './src/components/shell/AppFrame.js';
import { KerfContext } from './src/context/KerfContext.js';
import { useStartup } from './src/hooks/useStartup.js';
import ScreenStack from './src/screens/ScreenStack.js';
import FailureScreen from './src/screens/FailureScreen.js';
import { createSettingsStore } from './src/stores/settingsStore.js';
import { recordError, recordUncaughtErrors } from './src/utils/recordError.js';

recordUncaughtErrors();
SplashScreen.preventAutoHideAsync();

const recordCrash = (error) => recordError(error, 'drawing a screen');

const showCrash = ({ error, resetErrorBoundary }) => (
  <FailureScreen kind="crash" error={error} onRetry={resetErrorBoundary} />
);

export default function App({ platform }) {
  const [settingsStore] = useState(createSettingsStore);
  const { settled, kerf, error, retry } = useStartup(platform, settingsStore);

  return (
    <AppFrame settingsStore={settingsStore}>
      {settled && error && <FailureScreen kind="database" error={error} onRetry={retry} />}
      {settled && kerf && (
        <KerfContext value={kerf}>
          <ErrorBoundary fallbackRender={showCrash} onError={recordCrash}>
            {/* A host of its own keeps dialogs and menus inside the boundary. */}
            <Portal.Host>
              <UnderOverlays>
                <ScreenStack />
              </UnderOverlays>
              <QuestionDialog />
            </Portal.Host>
          </ErrorBoundary>
        </KerfContext>
      )}
    </AppFrame>
  );
}
