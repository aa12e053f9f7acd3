import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { RADIUS } from '../constants/designTokens.js';
import { useTranslator } from '../hooks/useKerf.js';
import { useStyles } from '../hooks/useStyles.js';
import { clearErrorLog, detailsOf, errorLogStore, isUnexpected } from '../utils/recordError.js';
import AppText from './AppText.js';
import Card from './Card.js';
import { PageSection } from './Page.js';
import WideButton from './WideButton.js';

/** Technical text to select and copy into a bug report. */
export function DetailsText({ children }) {
  return (
    <AppText selectable kind="code" tone="secondInk" style={useStyles(stylesFor).details}>
      {children}
    </AppText>
  );
}

function FoldedDetails({ children }) {
  const t = useTranslator();
  const [open, setOpen] = useState(false);
  if (open) return <DetailsText>{children}</DetailsText>;
  return <WideButton variant="link" label={t('common.details')} onPress={() => setOpen(true)} />;
}

/** Goes under a failure's message. It shows nothing where the message says all that is known. */
export default function ErrorDetails({ error }) {
  if (!error || !isUnexpected(error)) return null;
  return <FoldedDetails>{detailsOf(error)}</FoldedDetails>;
}

const describeEntry = ({ time, where, count, details }) =>
  `${new Date(time).toISOString()}\n${where}${count > 1 ? ` ×${count}` : ''}\n${details}`;

/** The section of Settings that shows the error log, while it has entries. */
export function ErrorLogSection() {
  const t = useTranslator();
  const styles = useStyles(stylesFor);
  const { entries } = useStore(errorLogStore);
  if (entries.length === 0) return null;
  return (
    <PageSection title={t('errorLog.title')}>
      <Card style={styles.log}>
        <AppText kind="row">{t('errorLog.count', { count: entries.length })}</AppText>
        <AppText kind="detail" tone="muted">
          {t('errorLog.hint')}
        </AppText>
        <FoldedDetails>{entries.map(describeEntry).join('\n\n')}</FoldedDetails>
        <WideButton variant="quiet" label={t('errorLog.clear')} onPress={clearErrorLog} />
      </Card>
    </PageSection>
  );
}

const stylesFor = (palette) =>
  StyleSheet.create({
    details: { padding: 12, borderRadius: RADIUS.field, backgroundColor: palette.well },
    log: { gap: 8, padding: 12 },
  });
