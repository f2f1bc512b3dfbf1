import { createRoot } from 'react-dom/client';

import { ControlPanel } from './ControlPanel';
import './frame.css';

createRoot(document.getElementById('root')).render(
  <main>
    <iframe title="Kantari" src="/app.html?systemBars" />
    <ControlPanel inboxUrl={import.meta.env.VITE_INBOX_URL} />
  </main>,
);
