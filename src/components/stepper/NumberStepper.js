import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
// Android's own text field would cancel the scrub as soon as it is touched.
import { GestureDetector, TextInput } from 'react-native-gesture-handler';
import { RADIUS, TOUCH, TYPE_SCALE } from '../../constants/tokens.js';
import { useTranslator } from '../../hooks/useKerf.js';
import { useStyles, usePalette } from '../../hooks/useStyles.js';
import { useScrub } from './useScrub.js';
import { useTypedNumber } from './useTypedNumber.js';
import { clamp } from '../../utils/clamp.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import StepButton from './StepButton.js';

const MAX_TEXT_SCALE = 1.3;

/**
 * A whole number to type, step, hold or scrub. Steps stay within `min` and `max`. Typing is
 * reported as it is, NaN included, and `onSettle` ends a run of changes that belong together.
 */
export default function NumberStepper({ label, value, min, max, invalid, onChange, onSettle }) {
  const t = useTranslator();
  const palette = usePalette();
  const styles = useStyles(stylesFor);
  const [focused, setFocused] = useState(false);
  const current = Number.isNaN(value) ? min : value;
  const settle = () => onSettle?.();
  const typing = useTypedNumber({ value, min, max, onChange, onSettle: settle });

  function moveTo(next) {
    typing.finish();
    if (clamp(next, min, max) !== value) onChange(clamp(next, min, max));
  }

  const { gesture, scrubbing } = useScrub({ value: current, onChange: moveTo, onSettle: settle });

  const stepButton = (icon, key, step) => (
    <StepButton
      icon={icon}
      label={t(key, { label })}
      onStep={() => moveTo(current + step)}
      onSettle={settle}
    />
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        style={[styles.well, (focused || scrubbing) && styles.active, invalid && styles.invalid]}
      >
        <View aria-hidden style={styles.label}>
          {invalid && <Icon name="alert-circle" size={13} tone="bad" />}
          <AppText
            kind="caption"
            tone={invalid ? 'bad' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {label}
          </AppText>
        </View>
        {stepButton('remove', 'common.decrease', -1)}
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          value={typing.text}
          readOnly={scrubbing}
          inputMode="numeric"
          returnKeyType="done"
          keyboardAppearance={palette.dark ? 'dark' : 'light'}
          maxLength={5}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          disableFullscreenUI
          selectTextOnFocus
          style={styles.input}
          onChangeText={typing.type}
          onSubmitEditing={typing.finish}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            typing.finish();
          }}
        />
        {stepButton('add', 'common.increase', 1)}
      </View>
    </GestureDetector>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    well: {
      flex: 1,
      minHeight: 50,
      flexDirection: 'row',
      borderRadius: RADIUS.field,
      backgroundColor: palette.well,
    },
    active: { boxShadow: `inset 0 0 0 1.5px ${palette.onWash}` },
    invalid: { boxShadow: `inset 0 0 0 1.5px ${palette.bad}` },
    label: {
      position: 'absolute',
      top: 5,
      left: 0,
      right: 0,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 3,
      pointerEvents: 'none',
    },
    input: {
      flex: 1,
      minWidth: TOUCH,
      padding: 0,
      paddingTop: 16,
      outlineWidth: 0,
      outlineStyle: 'solid',
      textAlign: 'center',
      fontFamily: TYPE_SCALE.number.fontFamily,
      fontSize: TYPE_SCALE.number.fontSize,
      color: palette.ink,
    },
  });
