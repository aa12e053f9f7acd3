import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';
import AppFrame from './src/components/shell/AppFrame.js';
import CrashGuard from './src/components/shell/CrashGuard.js';
import QuestionDialog from './src/components/shell/QuestionDialog.js';
import UnderOverlays from './src/components/shell/UnderOverlays.js';
import { KerfContext } from './src/context/KerfContext.js';
import { useStartup } from './src/hooks/useStartup.js';
import ScreenStack from './src/screens/ScreenStack.js';
import TroubleScreen from './src/screens/TroubleScreen.js';
import { createPreferenceStore } from './src/stores/preferenceStore.js';

SplashScreen.preventAutoHideAsync();

export default function App({ platform }) {
  const [preferenceStore] = useState(createPreferenceStore);
  const { settled, kerf, error, retry } = useStartup(platform, preferenceStore);

  return (
    <AppFrame preferenceStore={preferenceStore}>
      {settled && error && <TroubleScreen kind="database" error={error} onRetry={retry} />}
      {settled && kerf && (
        <KerfContext value={kerf}>
          <CrashGuard fallback={(recover) => <TroubleScreen kind="crash" onRetry={recover} />}>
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
