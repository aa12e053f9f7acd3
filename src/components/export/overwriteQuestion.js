import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/designTokens.js';
import { useTranslator } from '../../hooks/useKerf.js';
import { useStyles } from '../../hooks/useStyles.js';
import AppText from '../AppText.js';
import NameList from './NameList.js';

function Loss({ wording, names }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  if (names.length === 0) return null;
  return (
    <View style={styles.loss}>
      <AppText tone="secondInk">{t(wording, { count: names.length })}</AppText>
      <NameList names={names} style={styles.names} />
    </View>
  );
}

/** The one question before an export. Beside another export, the subfolder is the first choice. */
export function overwriteQuestion(t, { replaced, stale, isForeign, subfolder }) {
  const answers = [{ label: t('collision.overwrite'), variant: 'danger', value: 'overwrite' }];
  const aside = { label: t('collision.subfolder'), value: 'subfolder' };
  if (isForeign) answers.unshift(aside);
  else if (subfolder) answers.push({ ...aside, variant: 'quiet' });
  const ownTitle = replaced.length > 0 ? 'collision.title' : 'collision.staleTitle';

  return {
    title: t(isForeign ? 'collision.foreignTitle' : ownTitle),
    answers,
    interrupts: true,
    content: (
      <>
        <Loss wording="collision.replaces" names={replaced} />
        <Loss wording="collision.removes" names={stale} />
        {subfolder && (
          <AppText tone="secondInk">{t('collision.orSubfolder', { subfolder })}</AppText>
        )}
      </>
    ),
  };
}

const stylesFor = (palette) =>
  StyleSheet.create({
    loss: { gap: 6 },
    names: {
      paddingHorizontal: 12,
      paddingVertical: 8,
      borderRadius: RADIUS.field,
      backgroundColor: palette.well,
    },
  });
