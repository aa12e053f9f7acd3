import { StyleSheet, View } from 'react-native';
import { useEditorActions, useTranslator } from '../../hooks/useKerf.js';
import { useStyles } from '../../hooks/useStyles.js';
import AppText, { useAnnouncement } from '../AppText.js';
import Card from '../Card.js';
import ErrorDetails from '../ErrorDetails.js';
import Icon from '../Icon.js';
import RoundButton from '../RoundButton.js';
import WideButton from '../WideButton.js';
import { describeSuggestion } from './gridWording.js';

/**
 * Something Kerf could do, but never does unasked. `actions` are the props of its buttons.
 * A `warning` comes later than the rest, so it stands on top, where it moves none of them.
 */
function OfferCard({ badge, title, detail, warning, actions, onDismiss, children }) {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const liveRegion = useAnnouncement([title, detail, warning].filter(Boolean).join('. '));
  return (
    <Card floating role="status" {...liveRegion} style={styles.card}>
      {warning && (
        <View style={[styles.row, styles.warning]}>
          <Icon name="alert-circle" tone="bad" />
          <AppText kind="detail" style={styles.text}>
            {warning}
          </AppText>
        </View>
      )}
      <View style={[styles.row, styles.head]}>
        {badge}
        <View style={styles.text}>
          <AppText kind="control">{title}</AppText>
          <AppText kind="detail" tone="muted">
            {detail}
          </AppText>
        </View>
        <RoundButton icon="close" tone="muted" label={t('common.dismiss')} onPress={onDismiss} />
      </View>
      {children}
      <View style={styles.actions}>
        {actions.map((action) => (
          <WideButton key={action.label} {...action} style={styles.action} />
        ))}
      </View>
    </Card>
  );
}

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
      <ErrorDetails error={error} />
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
    card: { gap: 6, padding: 12, paddingTop: 6 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    warning: {
      paddingBottom: 6,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: palette.line,
    },
    head: { marginRight: -8 },
    text: { flex: 1, paddingVertical: 4 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    action: { flexGrow: 1, maxWidth: '100%' },
    swatch: { width: 24, height: 24, borderRadius: 6, borderWidth: 1, borderColor: palette.muted },
  });
