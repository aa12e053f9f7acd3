import { StyleSheet, View } from 'react-native';
import { EDGE } from '../constants/tokens.js';
import { useGoBack } from '../hooks/useGoBack.js';
import { useTranslator } from '../hooks/useKerf.js';
import AppText from './AppText.js';
import RoundButton from './RoundButton.js';
import SaveFailureBanner from './SaveFailureBanner.js';

/** A screen's header. The first screen's is `large`, and has no way back. */
export default function TopBar({ title, subtitle, status, large, children }) {
  const t = useTranslator();
  const goBack = useGoBack();
  return (
    <>
      <View style={styles.bar}>
        {!large && (
          <RoundButton icon="chevron-back" fill="well" label={t('common.back')} onPress={goBack} />
        )}
        <View style={styles.titles}>
          <View style={styles.titleRow}>
            <AppText
              role="heading"
              kind={large ? 'title' : 'header'}
              numberOfLines={1}
              style={styles.titles}
            >
              {title}
            </AppText>
            {status}
          </View>
          {subtitle && (
            <AppText kind="detail" tone="muted" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </View>
      <SaveFailureBanner />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: EDGE,
    paddingVertical: 4,
  },
  titles: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
