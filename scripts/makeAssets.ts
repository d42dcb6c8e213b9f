// Draws the icons and the splash mark, and synthesises the key click.
import { writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';
import { WaveFile } from 'wavefile';

import { launchOptions } from './chromium';

const SAMPLE_RATE = 44100;
const CLICK = { seconds: 0.06, pitch: 620, attack: 0.002, decay: 0.009, volume: 0.4 };

function writeClick(): void {
  const samples = Array.from({ length: SAMPLE_RATE * CLICK.seconds }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const envelope = Math.min(1, time / CLICK.attack) * Math.exp(-time / CLICK.decay);
    return Math.round(Math.sin(2 * Math.PI * CLICK.pitch * time) * envelope * CLICK.volume * 32767);
  });
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, '16', samples);
  writeFileSync('assets/key-click.wav', wave.toBuffer());
}

// Four keys: plus, minus, times and a filled equals.
const KEYS = `
  <g fill="none" stroke="#ff0" stroke-width="3" stroke-linecap="round">
    <rect x="-46" y="-46" width="42" height="42" rx="10"/>
    <rect x="4" y="-46" width="42" height="42" rx="10"/>
    <rect x="-46" y="4" width="42" height="42" rx="10"/>
    <circle cx="25" cy="25" r="21" fill="#ff0"/>
    <path stroke-width="6" d="M-35-25h20M-25-35v20M15-25h20M-32 18l14 14M-18 18l-14 14"/>
    <path stroke-width="6" stroke="#000" d="M16 19h18M16 31h18"/>
  </g>`;

const PICTURES = [
  { path: 'assets/icon.png', size: 1024, background: '#000', reach: 64 },
  // Android masks an adaptive icon to a circle two thirds as wide as the picture.
  { path: 'assets/mark.png', size: 1024, background: 'none', reach: 104 },
  { path: 'public/icons/192.png', size: 192, background: '#000', reach: 64 },
  { path: 'public/icons/512.png', size: 512, background: '#000', reach: 64 },
  { path: 'public/icons/apple-touch.png', size: 180, background: '#000', reach: 64 },
  // A browser may mask this one to a circle four fifths as wide.
  { path: 'public/icons/maskable.png', size: 512, background: '#000', reach: 84 },
];

async function drawPictures(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const { path, size, background, reach } of PICTURES) {
    await page.setViewportSize({ width: size, height: size });
    const viewBox = [-reach, -reach, 2 * reach, 2 * reach].join(' ');
    await page.setContent(
      `<body style="margin:0;background:${background}"><svg viewBox="${viewBox}">${KEYS}</svg>`
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

writeClick();
void drawPictures();
