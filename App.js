import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';
import AppFrame from './src/components/shell/AppFrame.js';
import CrashGuard from './src/components/shell/CrashGuard.js';
import QuestionDialog from './src/components/shell/QuestionDialog.js';
import UnderOverlays from './src/components/shell/UnderOverlays.js';
import { KerfContext } from './src/context/KerfContext.js';
import { useStartup } from './src/hooks/useStartup.js';
import ScreenStack from './src/screens/ScreenStack.js';
import FailureScreen from './src/screens/FailureScreen.js';
import { createSettingsStore } from './src/stores/settingsStore.js';

SplashScreen.preventAutoHideAsync();

export default function App({ platform }) {
  const [settingsStore] = useState(createSettingsStore);
  const { settled, kerf, error, retry } = useStartup(platform, settingsStore);

  return (
    <AppFrame settingsStore={settingsStore}>
      {settled && error && <FailureScreen kind="database" error={error} onRetry={retry} />}
      {settled && kerf && (
        <KerfContext value={kerf}>
          <CrashGuard fallback={(recover) => <FailureScreen kind="crash" onRetry={recover} />}>
            <UnderOverlays>
              <ScreenStack />
            </UnderOverlays>
            <QuestionDialog />
          </CrashGuard>
        </KerfContext>
      )}
    </AppFrame>
  );
}
