import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/designTokens.js';
import Icon from '../Icon.js';
import Tappable from '../Tappable.js';

const HOLD_MS = 350;
const REPEAT_MS = 70;

/** Steps once for a tap, and keeps stepping while held. */
export default function StepButton({ icon, label, family, style, onStep, onSettle }) {
  const [held, setHeld] = useState(false);
  const repeat = useEffectEvent(onStep);

  useEffect(() => {
    if (!held) return undefined;
    const timer = setInterval(() => repeat(), REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  function tap() {
    onStep();
    onSettle?.();
  }

  function hold() {
    onStep();
    setHeld(true);
  }

  function release() {
    if (held) onSettle?.();
    setHeld(false);
  }

  return (
    <Tappable
      aria-label={label}
      family={family}
      delayLongPress={HOLD_MS}
      style={[styles.button, style]}
      onPress={tap}
      onLongPress={hold}
      onPressOut={release}
    >
      <Icon name={icon} size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { borderRadius: RADIUS.field } });
