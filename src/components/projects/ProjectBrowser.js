import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';
import { DEFAULT_SETTINGS } from '../../constants/choices.js';
import { useAppSettings } from '../../hooks/useJob.js';
import { useKerf, useTranslator } from '../../hooks/useKerf.js';
import { arrangeProjects } from '../../utils/arrangeProjects.js';
import BlankSlate from '../BlankSlate.js';
import Callout from '../Callout.js';
import WideButton from '../WideButton.js';
import ListControls from './ListControls.js';
import ProjectCards from './ProjectCards.js';
import { useProjectActions } from './useProjectActions.js';

export default function ProjectBrowser({ columns, imageJobs, onOpen }) {
  const t = useTranslator();
  const { projects, arrivals, reveal, search, setSearch } = useStore(useKerf().projectListStore);
  const [{ lastSort: sort, lastFilter: filter }, update] = useAppSettings();
  const { onAction, overlays } = useProjectActions({ onOpen, imageJobs });
  const shown = useMemo(
    () => arrangeProjects(projects, { search, sort, filter, locale: t.locale }),
    [projects, search, sort, filter, t],
  );

  function clearFilters() {
    setSearch('');
    update({ lastFilter: DEFAULT_SETTINGS.lastFilter });
  }

  const hasArrived = ({ id }) => arrivals.has(id);
  const hidesArrivals = shown.filter(hasArrived).length < projects.filter(hasArrived).length;
  const uncover = useEffectEvent(() => hidesArrivals && clearFilters());
  useEffect(() => void uncover(), [arrivals, projects]);

  const missing = projects.filter((project) => project.imageMissing).length;
  const relinkBanner = (
    <Callout
      text={t('relink.many', { count: missing })}
      action={{ label: t('relink.all'), onPress: imageJobs.relinkAll }}
    />
  );

  return (
    <>
      <ListControls search={search} onSearch={setSearch} />
      {shown.length > 0 ? (
        <ProjectCards
          // A new order is a new list, which starts from its top.
          key={sort}
          projects={shown}
          columns={columns}
          header={missing > 0 ? relinkBanner : null}
          wanted={hidesArrivals ? -1 : shown.findIndex(hasArrived)}
          onShown={() => reveal([])}
          onAction={onAction}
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
      {overlays}
    </>
  );
}
