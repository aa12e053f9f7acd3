import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../hooks/useKerf.js';
import { useScreenShape } from '../../hooks/useScreen.js';
import { describeMoment } from '../../i18n/time.js';
import AppText from '../AppText.js';
import Callout from '../Callout.js';
import DialogCard from '../DialogCard.js';
import PillToggle from '../PillToggle.js';
import { Spinner } from '../ProgressTrack.js';

const MODES = {
  merge: { mood: 'neutral', variant: 'main' },
  replace: { mood: 'bad', variant: 'danger' },
};

function describeEffect(t, mode, { projects, merges, replaces }) {
  const counted = (key, count) => count > 0 && t(key, { count });
  const sentences =
    mode === 'merge'
      ? [
          projects > 0 && merges.identical === projects && t('restore.nothingNew'),
          t('restore.mergeEffect'),
          merges.different > 0 && t('restore.keepsBoth'),
        ]
      : [
          counted('restore.removesProjects', replaces.projects),
          counted('restore.removesImages', replaces.images),
          t('restore.replacesSettings'),
        ];
  return [projects === 0 && t('restore.empty'), ...sentences].filter(Boolean).join(' ');
}

export default function RestoreDialog({ summary, busy, onRestore, onClose }) {
  const t = useTranslator();
  const { sideways } = useScreenShape();
  const [mode, setMode] = useState('merge');
  const { mood, variant } = MODES[mode];

  const number = (value) => value.toLocaleString(t.locale);
  const facts = {
    date: describeMoment(t, summary.createdAt),
    projects: number(summary.projects),
    ...Object.fromEntries(
      Object.entries(summary.merges).map(([kind, count]) => [kind, number(count)]),
    ),
    frames: number(summary.frames),
    missingImages: number(summary.missingImages),
  };
  const confirm = { label: t(`restore.confirm.${mode}`), variant, disabled: busy };

  return (
    <DialogCard
      title={t('restore.title')}
      actions={[{ ...confirm, onPress: () => onRestore(mode) }]}
      onDismiss={busy ? undefined : onClose}
    >
      <View style={[styles.spaced, sideways && styles.sideBySide]}>
        <View style={[styles.facts, sideways && styles.half]}>
          {Object.entries(facts).map(([name, value]) => (
            <View key={name} style={[styles.fact, name in summary.merges && styles.part]}>
              <AppText tone="secondInk">{t(`restore.facts.${name}`)}</AppText>
              <AppText kind="control">{value}</AppText>
            </View>
          ))}
        </View>
        <View style={[styles.spaced, sideways && styles.half]}>
          <PillToggle
            label={t('restore.mode')}
            options={Object.keys(MODES)}
            labelOf={(option) => t(`restore.modes.${option}`)}
            value={mode}
            onChange={setMode}
          />
          {busy ? <Spinner /> : <Callout mood={mood} text={describeEffect(t, mode, summary)} />}
        </View>
      </View>
    </DialogCard>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: 12 },
  sideBySide: { flexDirection: 'row', gap: 20 },
  half: { flex: 1 },
  facts: { gap: 2 },
  part: { paddingLeft: 16 },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
