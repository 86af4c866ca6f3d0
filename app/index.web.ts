import 'expo';
import { createRoot } from 'react-dom/client';
import { page } from './initialization/page';

const container = document.getElementById('root');
if (container) void page.then((element) => createRoot(container).render(element));
