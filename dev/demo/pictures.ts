import sharp from "sharp";

import { nth } from "./stage";

// The demo's photos are drawn here, so that it shows nobody's real room or face.

const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join("");

function jpegOf(width: number, height: number, shapes: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}

const room = (top: string, bottom: string, floor: string): string =>
  `<linearGradient id="wall" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient><rect width="1200" height="900" fill="url(#wall)"/><rect y="480" width="1200" height="420" fill="${floor}"/>`;

const table = (x: number, y: number, size: number): string =>
  `<path d="M${x - size} ${y}v${size / 2}a${size} ${size / 3} 0 0 0 ${2 * size} 0v-${size / 2}" fill="#ddd2c0"/><ellipse cx="${x}" cy="${y}" rx="${size}" ry="${size / 3}" fill="#fbf6ec"/><circle cx="${x}" cy="${y - size / 6}" r="${size / 6}" fill="#c2566b"/>`;

const scenes = {
  hall:
    room("#d9a866", "#a9703c", "#6b3f26") +
    times(
      5,
      (n) =>
        `<path d="M${160 + n * 220} 0v${150 + (n % 2) * 60}" stroke="#f6dfae" stroke-width="4"/><circle cx="${160 + n * 220}" cy="${180 + (n % 2) * 60}" r="34" fill="#fff0c4"/>`,
    ) +
    times(4, (n) => table(195 + n * 270, 540, 95)) +
    times(3, (n) => table(230 + n * 370, 740, 145)),
  stage:
    room("#31568c", "#16294a", "#0e1a30") +
    times(2, (n) => `<path d="M${250 + n * 700} 0l-170 620h340z" fill="#fff" opacity=".14"/>`) +
    `<rect x="340" y="150" width="520" height="290" rx="10" fill="#dfe8f5"/><rect x="180" y="560" width="840" height="90" fill="#27406b"/><rect x="820" y="450" width="70" height="115" fill="#9db1d1"/>`,
  terrace:
    room("#9fd0ee", "#e4f3f4", "#b9a68a") +
    times(7, (n) => `<circle cx="${n * 200}" cy="440" r="${90 + (n % 3) * 20}" fill="#4b8a5b"/>`) +
    times(
      3,
      (n) =>
        `${table(240 + n * 360, 700, 110)}<path d="M${240 + n * 360} 690V380" stroke="#5a4630" stroke-width="8"/><path d="M${80 + n * 360} 430l160-110 160 110z" fill="#f7efe0"/>`,
    ),
};

export type Scene = keyof typeof scenes;

export function photoOf(scene: Scene): Promise<Buffer> {
  return jpegOf(1200, 900, scenes[scene]);
}

export function portrait(index: number): Promise<Buffer> {
  const [ground, skin, hair, jacket] = nth(
    [
      ["#f3d9c4", "#c98e64", "#2b1b17", "#27405f"],
      ["#cfe3dc", "#dba47c", "#4a2f1d", "#394150"],
      ["#dcdcf2", "#ecc39c", "#17151c", "#8a3b4d"],
    ],
    index,
  );
  return jpegOf(
    400,
    400,
    `<rect width="400" height="400" fill="${ground}"/><rect x="108" y="66" width="184" height="${index % 2 ? 150 : 250}" rx="90" fill="${hair}"/><ellipse cx="200" cy="430" rx="160" ry="140" fill="${jacket}"/><rect x="172" y="240" width="56" height="80" rx="28" fill="${skin}"/><ellipse cx="200" cy="190" rx="72" ry="84" fill="${skin}"/><path d="M122 180q10-90 88-86 66 4 68 82-50-8-76-48-24 42-80 52z" fill="${hair}"/>`,
  );
}
