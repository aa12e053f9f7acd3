import { StyleSheet, View } from 'react-native';
import { useEditorActions, useTranslator } from '../../hooks/useKerf.js';
import { useStyles } from '../../hooks/useStyles.js';
import ErrorDetails from '../ErrorDetails.js';
import Icon from '../Icon.js';
import { describeSuggestion } from './gridWording.js';
import OfferCard from './OfferCard.js';

function Found({ offer, flow }) {
  const t = useTranslator();
  return (
    <OfferCard
      badge={<Icon name="sparkles" tone="star" />}
      {...describeSuggestion(t, offer, flow.review)}
      actions={[
        { label: t('grid.adjust'), variant: 'quiet', onPress: flow.adjust },
        { label: t('grid.apply'), onPress: () => flow.apply(offer.layout) },
      ]}
      onDismiss={flow.decline}
    />
  );
}

function NotFound({ offer: { error }, flow }) {
  const t = useTranslator();
  return (
    <OfferCard
      badge={<Icon name="grid-outline" tone="secondInk" />}
      title={t(error ? 'grid.searchFailed' : 'grid.notFound')}
      detail={t('grid.notFoundHint')}
      actions={[{ label: t('grid.setUp'), onPress: flow.open }]}
      onDismiss={flow.decline}
    >
      {error && <ErrorDetails error={error} />}
    </OfferCard>
  );
}

function Empties({ offer: { indexes, colors }, flow }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const { exclude } = useEditorActions();
  const color = colors.join(', ').toUpperCase();
  const swatch = <View style={[styles.swatch, { backgroundColor: colors[0] }]} />;
  return (
    <OfferCard
      badge={color ? swatch : <Icon name="eye-off-outline" tone="secondInk" />}
      title={t('empties.title')}
      detail={color ? t('empties.solid', { color }) : t('empties.transparent')}
      actions={[
        { label: t('empties.exclude', { count: indexes.length }), onPress: () => exclude(indexes) },
      ]}
      onDismiss={flow.decline}
    />
  );
}

const CARDS = { found: Found, notFound: NotFound, empties: Empties };

export default function GridOffer({ flow }) {
  const Offer = CARDS[flow.offer?.kind];
  return Offer ? <Offer offer={flow.offer} flow={flow} /> : null;
}

const stylesFor = (palette) =>
  StyleSheet.create({
    swatch: { width: 24, height: 24, borderRadius: 6, borderWidth: 1, borderColor: palette.muted },
  });
