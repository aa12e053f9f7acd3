import { useLibraryJob } from '../../hooks/useJob.js';
import { useAsk, useTranslator } from '../../hooks/useKerf.js';
import { useNotices } from '../../hooks/useNotices.js';

export function useRelink() {
  const t = useTranslator();
  const ask = useAsk();
  const notices = useNotices();
  const { run, busy } = useLibraryJob();

  const relink = (project, onRelinked) =>
    run(async (library) => {
      const confirmDifferent = () =>
        ask({
          title: t('relink.differentTitle'),
          message: t('relink.differentMessage', project),
          answers: [{ label: t('relink.useIt'), value: true }],
        });
      if (!(await library.relink(project.id, { confirm: confirmDifferent }))) return;
      notices.success('relink.done', { count: 1 });
      onRelinked?.();
    });

  const relinkAll = () =>
    run(async (library) => {
      const result = await library.relinkMany();
      if (!result) return;
      if (result.relinked > 0) notices.success('relink.done', { count: result.relinked });
      else notices.info('relink.noMatch');
    });

  return { relink, relinkAll, busy };
}
