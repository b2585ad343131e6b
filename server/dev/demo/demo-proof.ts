import type { Signature } from '@yacht-delivery/contract';
import sharp from 'sharp';

const GOODS_ON_QUAY_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
  <rect width="400" height="110" fill="#8FC1E3"/>
  <rect y="110" width="400" height="70" fill="#2E7FB0"/>
  <path d="M170 38h70l22 24H160zM130 64h170l34 32H116z" fill="#EEF5FA"/>
  <path d="M150 74h140l12 12H144z" fill="#0A2342"/>
  <path d="M70 98h320l-44 46H96z" fill="#FFFFFF"/>
  <path d="M83 121h285l-6 6H86z" fill="#FFC857"/>
  <rect y="180" width="400" height="120" fill="#B08D63"/>
  <path d="M0 204h400M0 232h400M0 264h400" stroke="#8F6F49" stroke-width="2"/>
  <rect x="70" y="196" width="112" height="76" rx="6" fill="#F3F4EF"/>
  <rect x="64" y="182" width="124" height="20" rx="6" fill="#2762B8"/>
  <rect x="200" y="212" width="104" height="60" rx="3" fill="#DDB777"/>
  <rect x="212" y="168" width="80" height="44" rx="3" fill="#E8C98F"/>
</svg>`;

export async function createDemoPhoto(): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await sharp(Buffer.from(GOODS_ON_QUAY_SVG)).jpeg().toBuffer());
}

/** Loops that shrink from left to right, like handwriting. */
export function createDemoSignature(): Signature {
  const stroke = Array.from({ length: 90 }, (_, index) => {
    const angle = index / 2.4;
    const amplitude = 14 + 52 * Math.exp(-index / 22);
    return {
      x: Math.round(44 + index * 2.8 + 11 * Math.sin(angle)),
      y: Math.round(112 - index / 5 + amplitude * Math.cos(angle)),
    };
  });
  return { width: 340, height: 200, strokes: [stroke] };
}
