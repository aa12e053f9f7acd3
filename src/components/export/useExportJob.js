import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useJob } from '../../hooks/useJob.js';
import { useAsk, useKerf, useTranslator } from '../../hooks/useKerf.js';

const IDLE = { state: 'idle' };

/** `job.state` is 'idle', 'running', 'done', 'cancelled' or 'failed'. */
export function useExportJob() {
  const t = useTranslator();
  const ask = useAsk();
  const navigation = useNavigation();
  const { exporter } = useKerf();
  const { run, busy } = useJob();
  const [job, setJob] = useState(IDLE);
  const controller = useRef(null);

  const cancel = () => controller.current?.abort();
  useEffect(() => cancel, []);

  usePreventRemove(job.state === 'running', async ({ data }) => {
    const leave = await ask({
      title: t('export.leaveTitle'),
      message: t('export.leaveMessage'),
      answers: [{ label: t('export.leave'), variant: 'danger', value: true }],
      dismissLabel: t('export.stay'),
    });
    if (leave) navigation.dispatch(data.action);
  });

  async function confirm({ replaced, stale, foreignDescriptor, subfolder }) {
    const facts = [
      replaced > 0 && t('collision.replaced', { count: replaced }),
      stale > 0 && t('collision.stale', { count: stale }),
      foreignDescriptor && t('collision.foreign'),
    ];
    const answer = await ask({
      title: t('collision.title'),
      message: `${facts.filter(Boolean).join(' ')}\n\n${t('collision.orSubfolder', { subfolder })}`,
      answers: [
        { label: t('collision.overwrite'), variant: 'danger', value: 'overwrite' },
        { label: t('collision.subfolder'), value: 'subfolder' },
      ],
    });
    return answer ?? 'cancel';
  }

  const start = (request) =>
    run(async () => {
      controller.current = new AbortController();
      const { signal } = controller.current;
      const onProgress = (progress) => setJob({ state: 'running', ...progress });
      setJob((await exporter.run({ ...request, signal, confirm, onProgress })) ?? IDLE);
    });

  return { job, busy, start, cancel, reset: () => setJob(IDLE) };
}
