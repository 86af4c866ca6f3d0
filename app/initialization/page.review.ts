import { createElement } from 'react';
import ReviewRoot from './ReviewRoot';

export const page = Promise.resolve(
  createElement(ReviewRoot, { token: location.pathname.split('/')[2] ?? '' }),
);
