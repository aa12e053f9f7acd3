import { useEffect } from 'react';
import { Modal, Portal } from 'react-native-paper';
import { useKerf, useTranslator } from '../hooks/useKerf.js';

/** Lies over the app on a veil. It is no native modal, which could leave an iOS picker stuck. */
export default function Overlay({ onDismiss, ...props }) {
  const t = useTranslator();
  const { overlayCountStore } = useKerf();

  useEffect(() => {
    overlayCountStore.setState((count) => count + 1);
    return () => overlayCountStore.setState((count) => count - 1);
  }, [overlayCountStore]);

  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onDismiss)}
        overlayAccessibilityLabel={t('common.dismiss')}
        onDismiss={onDismiss}
        {...props}
      />
    </Portal>
  );
}
