/** A made-up person, drawn in flat colour. */
export interface Looks {
  skin: string;
  hair: string;
  longHair: boolean;
}

/** A head and shoulders in a box 600 wide and 800 high. */
function portrait(
  { skin, hair, longHair }: Looks,
  wall: string,
  top: string,
  smile: number,
): string {
  return `
    <rect width="600" height="800" fill="${wall}"/>
    <rect x="135" y="130" width="330" height="${longHair ? 560 : 280}" rx="160" fill="${hair}"/>
    <path d="M40 800c0-150 90-210 260-210s260 60 260 210z" fill="${top}"/>
    <path d="M245 480v120q55 70 110 0V480z" fill="${skin}"/>
    <path d="M245 500v40q55 40 110 0v-40z" opacity="0.12"/>
    <ellipse cx="300" cy="350" rx="142" ry="180" fill="${skin}"/>
    <path d="M152 330c-20-250 316-250 296 0q-30-60-70-90-90 70-226 90z" fill="${hair}"/>
    <g fill="none" stroke="#33221C" stroke-width="8" stroke-linecap="round">
      <path d="M243 356v8M357 356v8" stroke-width="22"/>
      <path d="M302 378l-12 40h20" opacity="0.35"/>
      <path d="M258 456q42 ${smile} 84 0"/>
    </g>`;
}

export function drawSelfie(looks: Looks): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 600 800">
    ${portrait(looks, "#E9DCCB", "#3F6B5C", 44)}
  </svg>`;
}

export function drawIdCard(looks: Looks, name: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <rect width="1200" height="900" fill="#A98B6B"/>
    <g transform="rotate(-3 600 450)" font-family="sans-serif">
      <rect x="118" y="162" width="980" height="600" rx="36" opacity="0.2"/>
      <rect x="110" y="150" width="980" height="600" rx="36" fill="#FAFAF7"/>
      <path d="M110 280v-94q0-36 36-36h908q36 0 36 36v94z" fill="#24487A"/>
      <text x="160" y="236" font-size="54" font-weight="bold" fill="#FFF">STUDENT CARD</text>
      <g transform="translate(160 315) scale(0.5)">${portrait(looks, "#CFE0EE", "#2B2F45", 6)}</g>
      <text x="510" y="390" font-size="54" font-weight="bold" fill="#222">${name}</text>
      <text x="510" y="460" font-size="36" fill="#666">Full-time student</text>
      <path d="M510 660h520" stroke="#222" stroke-width="100" stroke-dasharray="6 5 14 6 4 10 9"/>
    </g>
  </svg>`;
}
