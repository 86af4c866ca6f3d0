// Expo's runtime is what loads lazy chunks.
import 'expo';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { InteractionManager } from 'react-native';
import App from './initialization/App';

// Without a deadline, lists draw further rows only when the browser is idle, which a busy one never is.
InteractionManager.setDeadline(16);

const container = document.getElementById('root');
if (container) createRoot(container).render(createElement(App));
