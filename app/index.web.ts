import 'expo';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';

// Metro moves whatever two lazy chunks share into a script that every page loads first. So the app stays one
// chunk, and the Review page, which must be small, pays only for the modules that it uses itself.
const token = /^\/r\/([^/]+)/.exec(location.pathname)?.[1];
const page = token
  ? import('./initialization/ReviewRoot').then((root) => createElement(root.default, { token }))
  : import('./initialization/App').then((root) => createElement(root.default));

const container = document.getElementById('root');
if (container) void page.then((element) => createRoot(container).render(element));
