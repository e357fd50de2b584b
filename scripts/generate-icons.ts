/** Draws the app icons as SVG and renders them to assets/*.png. Run with `npm run generate:icons`. */
import { chromium } from '@playwright/test';
import path from 'node:path';

import { toRadians } from '../src/domain/astronomy/angle';
import { CHROMIUM_ARGUMENTS, findChromium } from './chromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');

// Lengths are in a 1024-unit square centred on the origin. Angles are degrees clockwise from the left.
const DIAL_RADIUS = 340;
const HORA_COUNT = 24;
const HORA_DEGREES = 360 / HORA_COUNT;
const MARKER_DEGREES = 127.5;

const STARS = [
  { x: -392, y: -330, radius: 5 },
  { x: -300, y: -418, radius: 3 },
  { x: 352, y: -388, radius: 3.5 },
  { x: 440, y: -228, radius: 3 },
  { x: 396, y: 322, radius: 4.5 },
  { x: 252, y: 430, radius: 3 },
  { x: -348, y: 372, radius: 3.5 },
  { x: -452, y: 196, radius: 2.5 },
];

const GRADIENTS = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#32276E"/><stop offset=".55" stop-color="#1A1745"/><stop offset="1" stop-color="#0B0C24"/>
  </linearGradient>
  <radialGradient id="orb" cx=".36" cy=".3" r=".8">
    <stop stop-color="#FFF8E0"/><stop offset=".32" stop-color="#FBDC87"/>
    <stop offset=".72" stop-color="#E9A53F"/><stop offset="1" stop-color="#B5611A"/>
  </radialGradient>
  <radialGradient id="glow">
    <stop offset=".5" stop-color="#FFA94D" stop-opacity=".55"/>
    <stop offset=".72" stop-color="#D9707A" stop-opacity=".17"/>
    <stop offset="1" stop-color="#8A4FB8" stop-opacity="0"/>
  </radialGradient>
  <linearGradient id="day" gradientUnits="userSpaceOnUse" x1="0" y1="-370" x2="0" y2="0">
    <stop stop-color="#FFE7A8"/><stop offset="1" stop-color="#EE9F45"/>
  </linearGradient>
  <linearGradient id="night" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="0" y2="360">
    <stop stop-color="#B4A8F5"/><stop offset="1" stop-color="#6467CC"/>
  </linearGradient>`;

function computeDialPoint(degrees: number): { x: number; y: number } {
  const radians = toRadians(degrees);
  return { x: -DIAL_RADIUS * Math.cos(radians), y: -DIAL_RADIUS * Math.sin(radians) };
}

function drawArc(startDegrees: number, endDegrees: number, stroke: string, width: number): string {
  const start = computeDialPoint(startDegrees);
  const end = computeDialPoint(endDegrees);
  return `<path d="M${start.x} ${start.y}A${DIAL_RADIUS} ${DIAL_RADIUS} 0 0 1 ${end.x} ${end.y}"
    fill="none" stroke="${stroke}" stroke-width="${width}"/>`;
}

/** Draws 12 wide day horas above 12 narrow night horas, and the marker of the current time. */
function drawDial(dayStroke: string, nightStroke: string): string {
  const arcs = Array.from({ length: HORA_COUNT }, (_, index) => {
    const startDegrees = index * HORA_DEGREES + 1.3;
    const endDegrees = (index + 1) * HORA_DEGREES - 1.3;
    return index < HORA_COUNT / 2
      ? drawArc(startDegrees, endDegrees, dayStroke, 58)
      : drawArc(startDegrees, endDegrees, nightStroke, 26);
  });
  const { x, y } = computeDialPoint(MARKER_DEGREES);
  return `
    <mask id="marker-gap"><circle r="512" fill="#FFF"/><circle cx="${x}" cy="${y}" r="66"/></mask>
    <g mask="url(#marker-gap)">${arcs.join('')}</g>
    <circle cx="${x}" cy="${y}" r="49" fill="#FFF"/>`;
}

function scaleSvg(svg: string, factor: number): string {
  return `<g transform="scale(${factor})">${svg}</g>`;
}

const BACKGROUND = `
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#sky)"/>
  <g fill="#F5F0E6" opacity=".6">
    ${STARS.map(({ x, y, radius }) => `<circle cx="${x}" cy="${y}" r="${radius}"/>`).join('')}
  </g>`;

const LOGO = `
  <circle r="310" fill="url(#glow)"/>
  <circle r="256" fill="none" stroke="#F3C877" stroke-opacity=".3" stroke-width="4"/>
  <circle r="172" fill="url(#orb)"/>
  ${drawDial('url(#day)', 'url(#night)')}`;

const MONOCHROME_LOGO = `<circle r="172" fill="#FFF"/>${drawDial('#FFF', '#FFF')}`;

/** Eight arcs, because 24 are not distinguishable in the 24 dp status bar. */
const STATUS_BAR_LOGO = `<circle r="170" fill="#FFF"/>${Array.from({ length: 8 }, (_, index) =>
  drawArc(index * 45 + 5, index * 45 + 40, '#FFF', index < 4 ? 104 : 60),
).join('')}`;

/** Keeps the logo inside the 66 dp safe zone of Android's 108 dp adaptive icon. */
const ADAPTIVE_SCALE = 0.68;

const ICONS = [
  { name: 'icon', size: 1024, svg: BACKGROUND + scaleSvg(LOGO, 1.04) },
  { name: 'adaptive-icon-background', size: 1024, svg: BACKGROUND },
  { name: 'adaptive-icon-foreground', size: 1024, svg: scaleSvg(LOGO, ADAPTIVE_SCALE) },
  { name: 'adaptive-icon-monochrome', size: 1024, svg: scaleSvg(MONOCHROME_LOGO, ADAPTIVE_SCALE) },
  { name: 'notification-icon', size: 96, svg: scaleSvg(STATUS_BAR_LOGO, 1.2) },
  { name: 'splash-icon', size: 1024, svg: scaleSvg(LOGO, 1.28) },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
  });
  try {
    const page = await browser.newPage();
    for (const { name, size, svg } of ICONS) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(`<body style="margin: 0">
        <svg display="block" viewBox="-512 -512 1024 1024"><defs>${GRADIENTS}</defs>${svg}</svg>`);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
        omitBackground: true,
      });
      console.log(`assets/${name}.png: ${size} × ${size}`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
