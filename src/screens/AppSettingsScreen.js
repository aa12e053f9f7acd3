import { StyleSheet } from 'react-native';
import { version } from '../../package.json';
import Card from '../components/Card.js';
import { ErrorLogSection } from '../components/ErrorDetails.js';
import FormScroller from '../components/FormScroller.js';
import Icon, { IconTile } from '../components/Icon.js';
import ListRow from '../components/ListRow.js';
import Page, { PageSection } from '../components/Page.js';
import PillToggle from '../components/PillToggle.js';
import RestoreDialog from '../components/settings/RestoreDialog.js';
import { Spinner } from '../components/ProgressTrack.js';
import TopBar from '../components/TopBar.js';
import { LANGUAGE_CHOICES, THEME_CHOICES } from '../constants/choices.js';
import { useBackup } from '../components/settings/useBackup.js';
import { useGoBack } from '../hooks/useScreen.js';
import { useTranslator } from '../hooks/useKerf.js';
import { useAppSettings } from '../hooks/useJob.js';

const CHOICES = { theme: THEME_CHOICES, language: LANGUAGE_CHOICES };

function InfoCard({ icon, ...row }) {
  return (
    <Card>
      <ListRow
        {...row}
        leading={<IconTile icon={icon} tone="ink" size={44} />}
        trailing={row.onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
        style={styles.row}
      />
    </Card>
  );
}

export default function AppSettingsScreen() {
  const t = useTranslator();
  const [settings, update] = useAppSettings();
  const backup = useBackup({ onRestored: useGoBack() });

  const job = (name, icon, onPress) => (
    <InfoCard
      icon={icon}
      title={t(`${name}.action`)}
      detail={t(`${name}.detail`)}
      disabled={backup.busy}
      onPress={onPress}
    />
  );

  return (
    <Page>
      <TopBar title={t('settings.title')}>{backup.busy && <Spinner />}</TopBar>
      <FormScroller fill contentStyle={styles.sections}>
        {Object.entries(CHOICES).map(([name, options]) => (
          <PageSection key={name} title={t(`settings.${name}.title`)}>
            <PillToggle
              label={t(`settings.${name}.title`)}
              options={options}
              labelOf={(option) => t(`settings.${name}.${option}`)}
              value={settings[name]}
              onChange={(option) => update({ [name]: option })}
            />
          </PageSection>
        ))}
        <PageSection title={t('backup.title')}>
          {job('backup', 'archive-outline', backup.save)}
          {job('restore', 'refresh', backup.pick)}
        </PageSection>
        <PageSection title={t('settings.about')}>
          <InfoCard
            icon="shield-checkmark-outline"
            title={t('settings.version', { version })}
            detail={t('settings.privacy')}
          />
        </PageSection>
        <ErrorLogSection />
      </FormScroller>
      {backup.picked && (
        <RestoreDialog
          summary={backup.picked.summary}
          busy={backup.busy}
          onRestore={backup.restore}
          onClose={backup.discard}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 20, paddingTop: 12, paddingBottom: 24 },
  row: { padding: 12 },
});
