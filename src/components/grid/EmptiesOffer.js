import { StyleSheet, View } from 'react-native';
import { useEditorActions, useTranslator } from '../../hooks/useKerf.js';
import { useStyles } from '../../hooks/useStyles.js';
import { INCLUSION_RULES } from '../../slicing/index.js';
import Icon from '../Icon.js';
import OfferCard from './OfferCard.js';

export default function EmptiesOffer({ empties: { indexes, color }, onDismiss }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const { includeByRule } = useEditorActions();
  const swatch = <View style={[styles.swatch, { backgroundColor: color }]} />;

  return (
    <OfferCard
      badge={color ? swatch : <Icon name="eye-off-outline" tone="secondInk" />}
      title={t('empties.title')}
      detail={color ? t('empties.solid', { color: color.toUpperCase() }) : t('empties.transparent')}
      actions={[
        {
          label: t('empties.exclude', { count: indexes.length }),
          onPress: () => includeByRule(INCLUSION_RULES.without(indexes)),
        },
      ]}
      onDismiss={onDismiss}
    />
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    swatch: { width: 24, height: 24, borderRadius: 6, borderWidth: 1, borderColor: palette.muted },
  });
