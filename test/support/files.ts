import sharp from "sharp";

export const pdf = (bytes = 100) =>
  Buffer.concat([Buffer.from("%PDF-1.7\n"), Buffer.alloc(bytes - 9, " ")]);

export const picture = (width = 80, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: "teal" } });

export function upload(name = "plan.pdf", content: Buffer | string = pdf()) {
  const form = new FormData();
  form.set("file", new Blob([content]), name);
  return form;
}
