export const SCENE_SIZE = { width: 1512, height: 2016 };

export const SCENE_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 600 800" width="${SCENE_SIZE.width}" height="${SCENE_SIZE.height}">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#74b4e2"/><stop offset="1" stop-color="#d3e9f5"/></linearGradient>
  <linearGradient id="sea" x2="0" y2="1"><stop stop-color="#3f94c4"/><stop offset="1" stop-color="#1d6797"/></linearGradient>
  <linearGradient id="deck" x2="0" y2="1"><stop stop-color="#bd9a6e"/><stop offset="1" stop-color="#a67f52"/></linearGradient>
  <path fill="url(#sky)" d="M0 0h600v290H0z"/>
  <path fill="#fff" opacity=".6" d="M410 96a18 18 0 0 1 22-24 28 28 0 0 1 52-4 20 20 0 0 1 28 28zM60 130a14 14 0 0 1 18-18 20 20 0 0 1 38 2 12 12 0 0 1 12 16z"/>
  <path fill="#9dbdd0" d="M0 280v-34q70-36 150-12t170 8 160-20 120 14v44z"/>
  <path fill="url(#sea)" d="M0 278h600v200H0z"/>
  <path fill="#175a87" opacity=".55" d="M120 372h400l-26 26H140z"/>
  <path stroke="#e8f1f6" stroke-width="5" d="M282 170v-44m-18 18h36"/>
  <path fill="#dfecf4" d="M258 190l8-26h34l12 26z"/>
  <path fill="#edf5f9" d="M196 238l16-48h132l50 48z"/>
  <path fill="#0a2342" d="M226 220l5-17h104l18 17z"/>
  <path fill="#f7fbfd" d="M138 294l20-56h250l66 56z"/>
  <path fill="#0a2342" d="M182 277l7-22h206l26 22z"/>
  <path fill="#fff" d="M78 294h492l-66 82H116z"/>
  <path fill="#ffc857" d="M100 342h431l-8 10H105z"/>
  <path fill="#0a2342" d="M112 367h399l-7 9H116z"/>
  <path stroke="#0a2342" stroke-width="10" stroke-linecap="round" stroke-dasharray="14 36" d="M176 319h290"/>
  <path stroke="#fff" opacity=".3" stroke-width="3" stroke-linecap="round" d="M40 410h70m60 22h110m90-14h60m50 22h80M20 330h36"/>
  <path fill="url(#deck)" d="M0 462h600v338H0z"/>
  <path fill="#8c6a43" d="M0 456h600v12H0z"/>
  <path stroke="#8c6a43" opacity=".7" stroke-width="3" d="M0 512h600M0 566h600M0 630h600M0 702h600M0 780h600M70 512v54m470 64v72M250 702v78"/>
  <ellipse cx="305" cy="682" rx="232" ry="16" fill="#5e4426" opacity=".35"/>
  <rect x="92" y="520" width="210" height="160" rx="12" fill="#f4f6f3"/>
  <rect x="84" y="492" width="226" height="38" rx="12" fill="#1f5fbf"/>
  <rect x="180" y="520" width="34" height="28" rx="5" fill="#174a96"/>
  <rect x="122" y="590" width="150" height="50" rx="8" fill="#e1e7e8"/>
  <rect x="326" y="556" width="184" height="124" rx="6" fill="#dcb577"/>
  <rect x="346" y="464" width="142" height="92" rx="6" fill="#e8c88f"/>
  <path fill="#c49a58" d="M404 464h26v36h-26zm0 92h26v44h-26z"/>
  <rect x="342" y="622" width="66" height="42" rx="3" fill="#fff"/>
  <path stroke="#0a2342" stroke-width="4" d="M350 635h50m-50 15h32"/>
</svg>`;

/** Goods on a quay in front of a yacht. */
export const SCENE_URL = `data:image/svg+xml,${encodeURIComponent(SCENE_SVG)}`;
