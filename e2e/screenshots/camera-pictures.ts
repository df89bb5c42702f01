// What the fake cameras see. A phone crops the sides, so each subject stays in the middle third.

const mirrored = (shapes: string): string => `${shapes}<g transform="translate(1280) scale(-1 1)">${shapes}</g>`;
const picture = (shapes: string): string =>
  `<svg viewBox="0 0 1280 720" style="position: fixed; inset: 0">${shapes}</svg>`;

export const CAMERA_SIZE = { width: 1280, height: 720 };

export const CAT = picture(`
  <rect width="1280" height="720" fill="#d9c7ae" />
  <rect x="110" y="70" width="230" height="250" rx="8" fill="#33475c" stroke="#f3e9d9" stroke-width="16" />
  <path d="M225 70v250M110 195h230" stroke="#f3e9d9" stroke-width="10" />
  <circle cx="285" cy="128" r="22" fill="#f3e9d9" />
  <rect x="-40" y="410" width="1360" height="340" fill="#4f7478" />
  <rect x="930" y="340" width="240" height="230" rx="44" fill="#c7966e" transform="rotate(8 1050 455)" />
  <rect y="600" width="1280" height="120" fill="#5f888c" />
  <path d="M770 650c130 20 170-60 130-130" fill="none" stroke="#c47a3d" stroke-width="46" stroke-linecap="round" />
  <path d="M480 670c-20-150 50-270 160-270s180 120 160 270z" fill="#d98e4a" />
  <ellipse cx="640" cy="520" rx="70" ry="105" fill="#f8ecd9" />
  ${mirrored(`
    <rect x="566" y="540" width="62" height="140" rx="30" fill="#e29b58" />
    <ellipse cx="596" cy="668" rx="38" ry="22" fill="#f8ecd9" />
    <path d="M500 270l6-150 110 76z" fill="#e29b58" stroke="#e29b58" stroke-width="20" stroke-linejoin="round" />
    <path d="M518 230l4-82 60 46z" fill="#f0b9a4" />`)}
  <ellipse cx="640" cy="310" rx="162" ry="134" fill="#e29b58" />
  <ellipse cx="640" cy="372" rx="68" ry="50" fill="#f8ecd9" />
  <path d="M640 186v50M606 192l6 36M674 192l-6 36" stroke="#c47a3d" stroke-width="12" stroke-linecap="round" />
  ${mirrored(`
    <ellipse cx="574" cy="302" rx="29" ry="25" fill="#cbe896" />
    <ellipse cx="574" cy="302" rx="13" ry="22" fill="#2b2420" />
    <circle cx="580" cy="294" r="5" fill="#fff" />
    <path d="M640 360v12c0 18-26 20-34 6" fill="none" stroke="#6b4630" stroke-width="5" stroke-linecap="round" />
    <path d="M578 364l-124-16M578 382l-118 16" stroke="#fffaf0" stroke-width="4" stroke-linecap="round" />`)}
  <path d="M624 342h32l-16 18z" fill="#d9796f" stroke="#d9796f" stroke-width="6" stroke-linejoin="round" />`);

export const VET = picture(`
  <rect width="1280" height="720" fill="#b9d3d6" />
  <rect x="470" y="104" width="76" height="76" rx="12" fill="#e8f1f1" />
  <path d="M508 122v40M488 142h40" stroke="#4f9aa3" stroke-width="14" />
  <rect y="520" width="1280" height="200" fill="#a3c1c6" />
  <rect x="608" y="360" width="64" height="110" rx="24" fill="#2f4858" />
  <ellipse cx="640" cy="296" rx="82" ry="98" fill="#2f4858" />
  <path d="M450 720V560c0-80 70-116 150-132l40 62 40-62c80 16 150 52 150 132v160z" fill="#3f8791" />
  <path d="M600 426l40 66 40-66z" fill="#2f4858" />
  <g fill="none" stroke="#eef5f5" stroke-width="8" stroke-linecap="round">
    <path d="M592 432c-28 30-32 70-28 106M688 432c22 24 28 52 26 84M540 610v-44c0-38 48-38 48 0v44" />
    <circle cx="713" cy="534" r="17" fill="#2f4858" />
  </g>`);
