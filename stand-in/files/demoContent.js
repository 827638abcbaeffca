import { crc32, deflateSync } from "node:zlib";

const hexOf = (text) => Buffer.from(text, "utf16le").swap16().toString("hex");

// One A4 page: a title and lines of text, in the Japanese font that PDF viewers supply.
export function pdfOf(title, ...lines) {
  const text = [
    `BT /F 20 Tf 64 760 Td <${hexOf(title)}> Tj /F 12 Tf 26 TL T*`,
    ...lines.map((line) => `T* <${hexOf(line)}> Tj`),
    "ET",
  ].join("\n");
  const font = "/HeiseiKakuGo-W5";
  const objects = [
    "<</Type/Catalog/Pages 2 0 R>>",
    "<</Type/Pages/Kids[3 0 R]/Count 1>>",
    "<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F 5 0 R>>>>>>",
    `<</Length ${text.length}>>\nstream\n${text}\nendstream`,
    `<</Type/Font/Subtype/Type0/BaseFont${font}/Encoding/UniJIS-UCS2-H/DescendantFonts[6 0 R]>>`,
    `<</Type/Font/Subtype/CIDFontType0/BaseFont${font}/CIDSystemInfo<</Registry(Adobe)/Ordering(Japan1)/Supplement 2>>/W[1 95 600]/FontDescriptor 7 0 R>>`,
    `<</Type/FontDescriptor/FontName${font}/Flags 4/FontBBox[-92 -250 1010 922]/ItalicAngle 0/Ascent 752/Descent -221/CapHeight 737/StemV 114>>`,
  ];
  let body = "%PDF-1.4\n";
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, position) => {
    index += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    body += `${position + 1} 0 obj\n${object}\nendobj\n`;
  });
  return Buffer.from(
    `${body}${index}trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`,
  );
}

// Excel reads a CSV as UTF-8 only when it starts with this mark.
export const csvOf = (...rows) => Buffer.from(`\uFEFF${rows.join("\r\n")}\r\n`);

function bigEndian(number) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(number);
  return bytes;
}

function pngChunk(type, data) {
  const typed = Buffer.concat([Buffer.from(type), data]);
  return [bigEndian(data.length), typed, bigEndian(crc32(typed))];
}

// `boxes` are [rrggbb, x, y, width, height], painted in order over the first one's colour.
function pngOf(width, height, boxes) {
  const colours = [...new Set(boxes.map(([colour]) => colour))];
  const stride = width + 1;
  const rows = Buffer.alloc(stride * height);
  for (const [colour, x, y, across, down] of boxes) {
    const shade = colours.indexOf(colour);
    for (let row = y; row < y + down; row += 1)
      rows.fill(shade, row * stride + 1 + x, row * stride + 1 + x + across);
  }
  const eightBitPalette = Buffer.from([8, 3, 0, 0, 0]);
  return Buffer.concat([
    Buffer.from("89504e470d0a1a0a", "hex"),
    ...pngChunk(
      "IHDR",
      Buffer.concat([bigEndian(width), bigEndian(height), eightBitPalette]),
    ),
    ...pngChunk("PLTE", Buffer.from(colours.join(""), "hex")),
    ...pngChunk("IDAT", deflateSync(rows)),
    ...pngChunk("IEND", Buffer.alloc(0)),
  ]);
}

const count = (length) => [...Array(length).keys()];

export function floorPlan() {
  const [wall, floor, route] = ["475569", "ffffff", "16a34a"];
  const bedroom = (x, y, bedY, doorY) => [
    ["ffedd5", x, y, 138, 198],
    ["fdba74", x + 16, bedY, 46, 88],
    [floor, x + 22, bedY + 8, 34, 18],
    [floor, x + 82, doorY, 42, 6],
  ];
  const arrowhead = (tipX, direction) =>
    count(28).map((step) => [
      route,
      tipX + direction * step,
      359 - step,
      1,
      2 * step + 2,
    ]);
  return pngOf(960, 720, [
    ["f1f5f9", 0, 0, 960, 720],
    [wall, 45, 80, 870, 560],
    [floor, 45, 290, 870, 140],
    ...count(6).flatMap((room) => bedroom(51 + room * 144, 86, 100, 284)),
    ...[0, 1, 5].flatMap((room) => bedroom(51 + room * 144, 436, 532, 430)),
    ["dbeafe", 339, 436, 426, 198],
    [floor, 500, 430, 104, 6],
    ...count(3).map((table) => ["93c5fd", 372 + table * 130, 510, 100, 64]),
    ...count(13).map((dash) => [route, 100 + dash * 60, 354, 40, 12]),
    ...arrowhead(60, 1),
    ...arrowhead(900, -1),
    ...[250, 690].map((x) => ["dc2626", x, 400, 20, 24]),
  ]);
}
