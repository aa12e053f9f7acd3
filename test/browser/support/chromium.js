import { existsSync } from 'node:fs';
import path from 'node:path';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
};

function findChromium() {
  const folders = process.env.PATH.split(path.delimiter);
  const found = PROGRAMS.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(
    existsSync,
  );
  if (!found) throw new Error('Put Chromium on the PATH, or set CHROMIUM to its executable.');
  return found;
}

export const launchOptions = () => ({
  executablePath: process.env.CHROMIUM ?? findChromium(),
  // Skia needs WebGL, also where there is no graphics card.
  args: ['--enable-unsafe-swiftshader', '--disable-quic'],
});
