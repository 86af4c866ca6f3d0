const createdAt = '2026-01-01T00:00:00.000Z';

export const aSentVersion = (number) => ({
  id: `version-${number}`,
  number,
  durationMs: 20_000,
  fps: 30,
  ratio: 9 / 16,
  streamUrl: `https://server.test/stream/${number}/main.m3u8`,
  posterUrl: 'https://server.test/poster.jpg',
  downloadable: false,
  sentAt: createdAt,
});

export const aComment = ({ timeMs = 12_000, ...fields } = {}) => ({
  id: 'comment',
  versionId: 'version-1',
  versionNumber: 1,
  authorName: 'Rin',
  timeMs,
  shown: { timeMs, endMs: null, cut: false },
  text: 'brighter here',
  annotation: {
    strokes: [
      {
        color: '#FF3B30',
        width: 12,
        points: [
          [0.2, 0.3],
          [0.6, 0.4],
        ],
      },
    ],
  },
  frameUrl: 'https://server.test/frame.jpg',
  frameRatio: 9 / 16,
  parentId: null,
  resolved: false,
  createdAt,
  ...fields,
});

export const aProjectAtVersion2 = {
  id: 'project',
  title: 'Autumn menu',
  currentVersionId: 'version-2',
  currentVersionNumber: 2,
};
