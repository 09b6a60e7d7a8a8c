/// <reference types="vite/client" />
import {createRoot} from 'react-dom/client';
import type {Api} from '../src/api/Api';
import {App} from '../src/App';
import type {Device} from '../src/device/Device';
import './page.css';

export function renderApp(device: Device, api: Api) {
  // Asks the browser not to evict unsent changes when the disk runs low.
  void navigator.storage.persist();
  createRoot(document.getElementById('root')!).render(
    <App device={device} api={api} />,
  );
}
