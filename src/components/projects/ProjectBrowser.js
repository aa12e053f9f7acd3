import { useMemo, useState } from 'react';
import { DEFAULT_SETTINGS } from '../../constants/choices.js';
import { useTranslator } from '../../hooks/useKerf.js';
import { useAppSettings } from '../../hooks/useAppSettings.js';
import { arrangeProjects } from '../../utils/arrangeProjects.js';
import BlankSlate from '../BlankSlate.js';
import WideButton from '../WideButton.js';
import ListControls from './ListControls.js';
import ProjectCards from './ProjectCards.js';

export default function ProjectBrowser({ projects, onOpen }) {
  const t = useTranslator();
  const [{ lastSort: sort, lastFilter: filter }, update] = useAppSettings();
  const [search, setSearch] = useState('');
  const shown = useMemo(
    () => arrangeProjects(projects, { search, sort, filter, locale: t.locale }),
    [projects, search, sort, filter, t],
  );

  function clearFilters() {
    setSearch('');
    update({ lastFilter: DEFAULT_SETTINGS.lastFilter });
  }

  return (
    <>
      <ListControls search={search} onSearch={setSearch} />
      {shown.length > 0 ? (
        <ProjectCards
          projects={shown}
          missingImages={projects.filter((project) => project.imageMissing).length}
          onOpen={onOpen}
        />
      ) : (
        <BlankSlate
          icon="search-outline"
          title={t('projects.noMatch')}
          message={t('projects.noMatchHint')}
        >
          <WideButton variant="quiet" label={t('filters.clear')} onPress={clearFilters} />
        </BlankSlate>
      )}
    </>
  );
}
