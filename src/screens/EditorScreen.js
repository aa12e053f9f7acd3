import EditorHeader from '../components/editor/EditorHeader.js';
import UnopenedProject from '../components/editor/UnopenedProject.js';
import WorkbenchGate from '../components/editor/WorkbenchGate.js';
import Workspace from '../components/editor/Workspace.js';
import Page from '../components/Page.js';
import { useOpenProject } from '../hooks/useOpenProject.js';

export default function EditorScreen({ route }) {
  const { id, name } = route.params;
  const reopen = useOpenProject(id);
  const unopened = (workbench) => (
    <UnopenedProject workbench={workbench} name={name} onReopen={reopen} />
  );

  return (
    <Page wide toBottom>
      <WorkbenchGate otherwise={unopened}>
        <EditorHeader />
        <Workspace />
      </WorkbenchGate>
    </Page>
  );
}
