import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { premiereMarkers, resolveMarkers, type Marker, type MarkerSheet } from './markers';

const rin = { timeMs: 12_000, endMs: null, name: 'Rin', text: 'brighter here', resolved: false };
const sheet = (markers: Marker[], fps: MarkerSheet['fps'] = 30): MarkerSheet => ({
  title: 'Review v3',
  fps,
  frameCount: 3000,
  width: 1080,
  height: 1920,
  markers,
});
const anyText = fc.string({ unit: fc.constantFrom(...'a1 |\n\r\t<>&\u0007\u2028明'), minLength: 1 });

describe('Resolve markers', () => {
  it('writes an event as Resolve does', () => {
    expect(resolveMarkers(sheet([rin])).split('\r\n')).toEqual([
      'TITLE: Review v3',
      'FCM: NON-DROP FRAME',
      '',
      '001  001      V     C        01:00:12:00 01:00:12:01 01:00:12:00 01:00:12:01',
      'brighter here |C:ResolveColorBlue |M:Rin |D:1',
      '',
    ]);
  });

  it('counts frames and not seconds at 29.97', () => {
    expect(resolveMarkers(sheet([{ ...rin, timeMs: 60_060 }], 29.97))).toContain('01:01:00:00 01:01:00:01');
  });

  it('joins the comments of one frame, and keeps the longest range', () => {
    const edl = resolveMarkers(
      sheet([rin, { ...rin, name: 'Aoi', text: 'yes', timeMs: 12_010, endMs: 14_000 }]),
    );
    expect(edl).toContain('Rin: brighter here / Aoi: yes |C:ResolveColorBlue |M:Rin, Aoi |D:60');
    expect(edl).not.toContain('002');
  });

  it('lets no text add a line or a field', () => {
    fc.assert(
      fc.property(anyText, anyText, (name, text) => {
        const lines = resolveMarkers(sheet([{ ...rin, name, text }])).split(/\r\n|[\r\n\u2028]/);
        expect(lines).toHaveLength(6);
        expect(lines[4]?.split('|')).toHaveLength(4);
        expect(lines[4]).not.toMatch(/^\d/);
      }),
    );
  });
});

describe('Premiere markers', () => {
  it('writes points, ranges and NTSC rates', () => {
    const xml = premiereMarkers(sheet([rin, { ...rin, timeMs: 20_020, endMs: 21_021 }], 29.97));
    expect(xml).toContain('<timebase>30</timebase><ntsc>TRUE</ntsc>');
    expect(xml).toContain('<comment>brighter here</comment><name>Rin</name><in>360</in><out>-1</out>');
    expect(xml).toContain('<in>600</in><out>630</out>');
  });

  it('lets no text add an element or a character that XML forbids', () => {
    const tagCount = (xml: string) => xml.split('<').length;
    fc.assert(
      fc.property(anyText, (text) => {
        const xml = premiereMarkers({ ...sheet([{ ...rin, name: text, text }]), title: text });
        expect(tagCount(xml)).toBe(tagCount(premiereMarkers(sheet([rin]))));
        expect(xml).not.toMatch(/&(?!#\d+;)/);
        expect(xml).not.toContain('\u0007');
      }),
    );
  });
});
