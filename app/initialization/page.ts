import { createElement } from 'react';

const token = /^\/r\/([^/]+)/.exec(location.pathname)?.[1];
export const page = token
  ? import('./ReviewRoot').then((root) => createElement(root.default, { token }))
  : import('./App').then((root) => createElement(root.default));
