// Expo's runtime is what loads lazy chunks.
import 'expo';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import App from './initialization/App';

const container = document.getElementById('root');
if (container) createRoot(container).render(createElement(App));
