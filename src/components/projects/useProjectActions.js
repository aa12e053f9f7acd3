import { useLibraryJob } from '../../hooks/useJob.js';
import { useAsk, useTranslator } from '../../hooks/useKerf.js';
import { useNotices } from '../../hooks/useNotices.js';

export function useProjectActions() {
  const t = useTranslator();
  const ask = useAsk();
  const notices = useNotices();
  const { run } = useLibraryJob();

  return {
    rename: (project, name, onRenamed) =>
      run((library) => library.rename(project.id, name).then(onRenamed)),

    toggleFavorite: (project) =>
      run((library) => library.setFavorite(project.id, !project.favorite)),

    duplicate: (project) =>
      run(async (library) => {
        const copy = await library.duplicate(project.id, t('projects.copyLabel'));
        notices.success('projects.duplicated', copy);
      }),

    async remove(project) {
      const confirmed = await ask({
        title: t('projects.deleteTitle', project),
        message: t('projects.deleteMessage'),
        answers: [{ label: t('projects.delete'), variant: 'danger', value: true }],
      });
      if (confirmed) await run((library) => library.remove(project.id));
    },
  };
}
