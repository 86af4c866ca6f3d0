import { findChromium } from '../../scripts/programs.js';

/** The system's Chromium, which unlike Playwright's own build plays H.264. */
export const chromiumLaunch = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', '--autoplay-policy=no-user-gesture-required'],
};
