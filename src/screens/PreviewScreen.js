import { useState } from 'react';
import { NothingIncluded } from '../components/BlankSlate.js';
import Page from '../components/Page.js';
import Player from '../components/preview/Player.js';
import TopBar from '../components/TopBar.js';
import { useEditor, useOpenProject, useTranslator } from '../hooks/useKerf.js';
import { useScreenShape } from '../hooks/useScreen.js';
import { reelsOf } from '../slicing/playback.js';

export default function PreviewScreen() {
  const t = useTranslator();
  const { editor } = useOpenProject();
  const name = useEditor((state) => state.project.name);
  const { sideways } = useScreenShape();
  // Nothing on this screen changes which frames there are.
  const [reels] = useState(() => reelsOf(editor.getState()));
  const [reel, setReel] = useState(reels[0]);
  const count = t('count.frames', { count: reel.frames.length });

  return (
    <Page wide={sideways}>
      <TopBar title={t('tools.preview')} subtitle={`${count} · ${name}`} />
      {reel.frames.length > 0 ? (
        <Player reels={reels} reel={reel} onChoose={setReel} />
      ) : (
        <NothingIncluded />
      )}
    </Page>
  );
}
