import type { Delivery } from './exportFile.types';

export const deliveries: Delivery[] = [
  {
    name: 'download',
    async deliver({ downloadUrl, fileName }) {
      Object.assign(document.createElement('a'), { href: downloadUrl, download: fileName }).click();
    },
  },
];
