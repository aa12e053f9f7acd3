import { useRef, useState } from 'react';
import { Platform, Pressable, StyleSheet, TextInput, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { MAX_TEXT_SCALE, RADIUS, TOUCH, TYPE_SCALE } from '../../constants/designTokens.js';
import { useDeliberateFocus } from '../../hooks/useDeliberatePress.js';
import { useTranslator } from '../../hooks/useKerf.js';
import { useStyles, usePalette } from '../../hooks/useStyles.js';
import { useScrub } from './useScrub.js';
import { useTypedNumber } from './useTypedNumber.js';
import AppText, { useAnnouncement } from '../AppText.js';
import Icon from '../Icon.js';
import StepButton from './StepButton.js';

/**
 * A whole number to type, step, hold or scrub. It stays within `min` and `max`, and says so when it
 * runs into one. `onSettle` ends a run of changes that belong together. In a `draft`, which is not
 * saved and is judged by its owner, typing is reported as it is.
 */
export default function NumberStepper({ label, invalid, onSettle, ...number }) {
  const t = useTranslator();
  const palette = usePalette();
  const styles = useStyles(stylesFor);
  const input = useRef(null);
  const [focused, setFocused] = useState(false);
  // Android's text field would take the touch that begins a scrub.
  const shielded = Platform.OS === 'android' && !focused;
  const settle = () => onSettle?.();
  const { shown, limit, moveTo, ...typing } = useTypedNumber({ ...number, onSettle: settle });
  const { gesture, scrubbing } = useScrub({ value: shown, onChange: moveTo, onSettle: settle });
  const remark = limit && t(`common.${limit.name}`, limit);
  const liveRegion = useAnnouncement(remark);

  const stepButton = (icon, key, step) => (
    <StepButton
      family={typing.family}
      icon={icon}
      label={t(key, { label })}
      style={styles.underLabel}
      onStep={() => moveTo(shown + step)}
      onSettle={settle}
    />
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.well}>
        <View
          style={[styles.ring, (focused || scrubbing) && styles.active, invalid && styles.invalid]}
        />
        <View {...liveRegion} style={styles.label}>
          {invalid && <Icon name="alert-circle" size={13} tone="bad" />}
          <AppText
            aria-hidden={!remark}
            kind="caption"
            tone={invalid ? 'bad' : remark ? 'onWash' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {remark ?? label}
          </AppText>
        </View>
        {stepButton('remove', 'common.decrease', -1)}
        <View {...useDeliberateFocus()} style={styles.field}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={[styles.field, shielded && styles.shield]}
            onPress={() => shielded && input.current.focus()}
          >
            <TextInput
              ref={input}
              aria-label={label}
              aria-invalid={invalid}
              value={typing.text}
              readOnly={scrubbing}
              inputMode="numeric"
              returnKeyType="done"
              inputAccessoryViewButtonLabel={t('common.done')}
              keyboardAppearance={palette.dark ? 'dark' : 'light'}
              maxLength={5}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              disableFullscreenUI
              selectTextOnFocus
              style={[styles.input, styles.underLabel]}
              onKeyPress={typing.pressKey}
              onChangeText={typing.type}
              onSubmitEditing={typing.finish}
              onFocus={() => setFocused(true)}
              onBlur={() => {
                setFocused(false);
                typing.finish();
              }}
            />
          </Pressable>
        </View>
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
    // It lies over the well, whose own border would take room from the three targets.
    ring: { position: 'absolute', inset: 0, borderRadius: RADIUS.field, pointerEvents: 'none' },
    active: { borderWidth: 1.5, borderColor: palette.onWash },
    invalid: { borderWidth: 1.5, borderColor: palette.bad },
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
    underLabel: { paddingTop: 16 },
    field: { flex: 1, minWidth: TOUCH },
    shield: { pointerEvents: 'box-only' },
    input: {
      flex: 1,
      padding: 0,
      outlineWidth: 0,
      outlineStyle: 'solid',
      textAlign: 'center',
      fontFamily: TYPE_SCALE.number.fontFamily,
      fontSize: TYPE_SCALE.number.fontSize,
      color: palette.ink,
    },
  });
