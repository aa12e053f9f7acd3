import EditorHeader from '../components/editor/EditorHeader.js';
import UnopenedProject from '../components/editor/UnopenedProject.js';
import OpenProjectGate, { useKeepOpen } from '../components/editor/OpenProjectGate.js';
import Workspace from '../components/editor/Workspace.js';
import Page from '../components/Page.js';

export default function EditorScreen({ route }) {
  const { id, name } = route.params;
  const reopen = useKeepOpen(id);
  const unopened = ({ status, error }) => (
    <UnopenedProject id={id} name={name} status={status} error={error} onReopen={reopen} />
  );

  return (
    <Page wide toBottom>
      <OpenProjectGate otherwise={unopened}>
        <EditorHeader />
        <Workspace />
      </OpenProjectGate>
    </Page>
  );
}
