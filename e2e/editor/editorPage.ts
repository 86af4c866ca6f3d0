import { expect } from '@playwright/test';
import { parseTimecode } from '../../core/src/timeline/timecode';
import { boxOf, fingerOf, mouseOf, pointOn } from './hands';

/** The Editor as a person works it: by touch on a phone, and by mouse in a wide window. */
export async function openEditor(page, client, project, query = '') {
  const touch = page.viewportSize().width < 900;
  const hand = touch ? await fingerOf(page) : mouseOf(page);
  const timeline = page.getByRole('group', { name: 'Timeline' });
  const button = (name) => page.getByRole('button', { name, exact: true });
  const bar = (name) => timeline.getByRole('button', { name });
  await page.goto(`${client.url}/app/projects/${project.id}/edit${query}`);
  await bar(/^Clip \d/)
    .first()
    .waitFor();

  const ui = {
    hand,
    touch,
    timeline,
    button,
    bar,
    clips: bar(/^Clip \d/),
    press: (name) => hand.press(button(name)),
    choose: (name, role = 'radio') => hand.press(page.getByRole(role, { name, exact: true })),
    tapBar: async (name, across) => hand.tapAt(await pointOn(bar(name), across)),
    playheadMs: async () => parseTimecode((await page.getByTestId('clock').innerText()).split('/')[0]),

    /** On a phone a tool's sections are tabs. */
    async open(tool, section) {
      await timeline.waitFor({ state: 'attached' });
      if (!(await page.getByRole('heading', { name: tool, exact: true }).isVisible())) {
        await ui.closePanel();
        await hand.press(page.getByRole('toolbar').getByRole('button', { name: tool }));
      }
      if (section && touch) await ui.choose(section, 'tab');
    },

    async closePanel() {
      if (!(await page.getByRole('toolbar').isVisible())) await hand.press(button('Close').last());
    },

    async enter(name, value) {
      const field = page.getByRole('textbox', { name, exact: true });
      await field.fill(value);
      await field.press('Enter');
    },

    /** Points per millisecond, from a clip whose length is in its name. */
    async scale() {
      const clip = ui.clips.last();
      const lengthMs = parseTimecode((await clip.getAttribute('aria-label')).split(', ')[1]);
      return ((await boxOf(clip)).width + 2) / lengthMs;
    },

    /** Taps the ruler at a time near the view, then steps to the very frame. */
    async seek(timeMs) {
      const [scale, playhead] = [await ui.scale(), await pointOn(page.getByTestId('playhead'))];
      const x = playhead.x + (timeMs - (await ui.playheadMs())) * scale;
      await hand.tapAt({ x, y: (await boxOf(timeline)).y + 28 });
      await expect.poll(async () => Math.abs((await ui.playheadMs()) - timeMs)).toBeLessThan(200);
      for (let off; Math.abs((off = (await ui.playheadMs()) - timeMs)) > 15;)
        await ui.press(off > 0 ? 'Previous frame' : 'Next frame');
    },

    async save() {
      const answer = page.waitForResponse(
        (response) => response.url().endsWith('/versions') && response.request().method() === 'POST',
      );
      await ui.press('Save');
      const version = await (await answer).json();
      await expect(page.getByText(`v${version.number} · Saved`)).toBeVisible();
      return version;
    },
  };
  return ui;
}

export async function pickFile(page, path, openPicker) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(path);
}
