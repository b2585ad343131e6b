import { createSignaturePath, type Signature } from '@yacht-delivery/contract';

const INK_ATTRIBUTES =
  'fill="none" stroke="#0A1E33" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"';

/** Built from numbers only, so that no client markup is ever served. */
export function createSignatureSvg({ width, height, strokes }: Signature): string {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">` +
    '<rect width="100%" height="100%" fill="#FFFFFF"/>' +
    `<path d="${createSignaturePath(strokes)}" ${INK_ATTRIBUTES}/></svg>`
  );
}
