import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslator } from '../hooks/useKerf.js';
import { useGoBack, useScreenShape } from '../hooks/useScreen.js';
import { usePalette } from '../hooks/useStyles.js';
import AppText, { useAnnouncement } from './AppText.js';
import { IconTile } from './Icon.js';
import WideButton from './WideButton.js';

const TILE = 48;
const TILE_GAP = 6;

function KerfMark() {
  const palette = usePalette();
  const tile = [styles.tile, { backgroundColor: palette.ink }];
  return (
    <View aria-hidden style={styles.mark}>
      <View style={tile} />
      <View style={[styles.tile, styles.lifted, { backgroundColor: palette.highlight }]} />
      <View style={tile} />
      <View style={tile} />
    </View>
  );
}

/** Fills a screen that has one thing to say. Its children are what to do next. */
export default function BlankSlate({ icon, tone, title, message, children }) {
  const { sideways } = useScreenShape();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.centre, sideways && styles.sideways]}
    >
      {icon ? <IconTile icon={icon} tone={tone} size={88} /> : <KerfMark />}
      <View
        {...useAnnouncement([title, message].join('\n'))}
        style={[styles.words, sideways && styles.wideWords]}
      >
        <AppText role="heading" aria-level={2} kind="headline" style={styles.text}>
          {title}
        </AppText>
        <AppText tone="secondInk" style={[styles.text, styles.message]}>
          {message}
        </AppText>
        {children}
      </View>
    </ScrollView>
  );
}

export function NothingIncluded() {
  const t = useTranslator();
  const goBack = useGoBack();
  return (
    <BlankSlate icon="eye-off-outline" title={t('preview.empty')} message={t('preview.emptyHint')}>
      <WideButton variant="quiet" label={t('common.toEditor')} onPress={goBack} />
    </BlankSlate>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: 24,
    paddingBottom: 40,
  },
  sideways: { flexDirection: 'row', gap: 40, paddingTop: 0, paddingBottom: 16 },
  words: { width: '100%', maxWidth: 320, gap: 8 },
  wideWords: { flexShrink: 1, maxWidth: 440 },
  text: { textAlign: 'center' },
  message: { marginBottom: 16 },
  mark: { width: 2 * TILE + TILE_GAP + 1, flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: { width: TILE, height: TILE, borderRadius: 11 },
  lifted: { transform: [{ translateX: 9 }, { translateY: -9 }, { rotate: '10deg' }] },
});
