import { extensionOf } from "../../helpers/fileNames";
import { Tile } from "../Tile";

const TONES = new Map(
  Object.entries({
    danger: "pdf",
    success: "xls xlsx xlsm csv",
    blue: "doc docx",
    soft: "ppt pptx",
    violet: "jpg jpeg png gif webp heic",
    pink: "mp4 mov mp3 m4a wav",
    teal: "dwg dxf jww sfc",
  }).flatMap(([tone, extensions]) =>
    extensions.split(" ").map((extension) => [extension, tone]),
  ),
);

const LONGEST_LABEL = 4;

export function FileTile({ name, size = 44 }) {
  const extension = extensionOf(name);
  const fits = extension && extension.length <= LONGEST_LABEL;
  return (
    <Tile
      size={size}
      tone={TONES.get(extension) ?? "neutral"}
      icon={fits ? undefined : "document-outline"}
      text={extension
        .toUpperCase()
        .replace(/^(XLS|DOC|PPT)[XM]$/, "$1")
        .replace("JPEG", "JPG")}
    />
  );
}
