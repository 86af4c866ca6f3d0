import { installPackages } from './installPackages.js';

// `npm pack` builds next, which a fresh clone has no packages for.
installPackages();
