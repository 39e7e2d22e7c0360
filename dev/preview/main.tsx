import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { ControlPanel } from './panel/ControlPanel';
import { previewServices } from './previewServices';

createRoot(document.getElementById('root')!).render(<App services={previewServices} />);

// index.html shows this page in a phone frame, beside the element for the control panel.
const panelElement = window.parent.document.getElementById('control-panel');
if (panelElement) {
  const container = document.createElement('div');
  panelElement.replaceChildren(container);
  createRoot(container).render(<ControlPanel />);
}
