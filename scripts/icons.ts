import { type MarkOptions, markSvg } from "@placecard/brand";
import sharp from "sharp";

const icons: Record<string, MarkOptions & { size: number }> = {
  // iOS rounds the corners itself, and Android crops to the middle two thirds.
  icon: { size: 1024, corner: 0 },
  "adaptive-icon": { size: 1024, corner: null, margin: 18 },
  splash: { size: 512 },
  "notification-icon": { size: 96, corner: null, margin: -9 },
  favicon: { size: 96 },
};

for (const [name, { size, ...options }] of Object.entries(icons)) {
  await sharp(Buffer.from(markSvg(options)))
    .resize(size, size)
    .png()
    .toFile(`apps/mobile/assets/${name}.png`);
}
