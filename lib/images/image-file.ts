import { ignoreError } from "@/lib/ignore-error";
import type { FileStore } from "@/lib/services";
import { getDevicePath } from "@/lib/storage/storage-paths";

export type CachedImage =
  | { kind: "svg"; xml: string; aspectRatio: number }
  | { kind: "bitmap"; uri: string }
  | { kind: "missing" };

export const MISSING_IMAGE: CachedImage = { kind: "missing" };

const IMAGE_URL_PATTERN =
  /^\/images\/([\w-]+\.(?:svg|png|jpe?g))(?:\?v=(\w+))?$/;
const VIEW_BOX_PATTERN = /<svg\s[^>]*viewBox\s*=\s*["']([^"']*)/;

/** Returns the path of one version of an image, or null if `url` is not an image of the app's server. */
export function getImagePath(url: string): string | null {
  const match = IMAGE_URL_PATTERN.exec(url);
  if (!match) return null;
  const [, name, version = "0"] = match;
  return getDevicePath(`images/${version}-${name}`);
}

function parseSvg(xml: string): CachedImage {
  const viewBox = VIEW_BOX_PATTERN.exec(xml)?.[1] ?? "";
  const [, , width = 0, height = 0] = viewBox
    .trim()
    .split(/[\s,]+/)
    .map(Number);
  return width > 0 && height > 0
    ? { kind: "svg", xml, aspectRatio: width / height }
    : MISSING_IMAGE;
}

/** An unreadable file, or an SVG with no `viewBox`, counts as missing. */
export async function readImageFile(
  fileStore: FileStore,
  url: string,
): Promise<CachedImage> {
  const path = getImagePath(url);
  if (!path) return MISSING_IMAGE;
  if (path.endsWith(".svg")) {
    return parseSvg((await fileStore.readText(path).catch(ignoreError)) ?? "");
  }
  const uri = await fileStore.getUri(path).catch(ignoreError);
  return uri ? { kind: "bitmap", uri } : MISSING_IMAGE;
}
