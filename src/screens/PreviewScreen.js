import NothingIncluded from '../components/NothingIncluded.js';
import Page from '../components/Page.js';
import Player from '../components/preview/Player.js';
import TopBar from '../components/TopBar.js';
import { useIncludedFrames } from '../hooks/useFrames.js';
import { useTranslator, useProject } from '../hooks/useKerf.js';
import { useScreenShape } from '../hooks/useScreenShape.js';

export default function PreviewScreen() {
  const t = useTranslator();
  const project = useProject();
  const { sideways } = useScreenShape();
  const frames = useIncludedFrames();
  const count = t('count.frames', { count: frames.length });

  return (
    <Page wide={sideways}>
      <TopBar title={t('tools.preview')} subtitle={`${count} · ${project.name}`} />
      {frames.length > 0 ? <Player frames={frames} beside={sideways} /> : <NothingIncluded />}
    </Page>
  );
}
