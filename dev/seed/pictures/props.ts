import { symmetric } from "./cloth";

/** What garments are shown on. */

export const propPaints = (garmentIsPale: boolean): string => `
  <linearGradient id="form" href="${garmentIsPale ? "#velvet" : "#calico"}"/>
  <linearGradient id="velvet"><stop stop-color="#2a2426"/><stop offset=".35" stop-color="#554b4d"/><stop offset="1" stop-color="#1f1a1c"/></linearGradient>
  <linearGradient id="calico"><stop stop-color="#cdbba4"/><stop offset=".35" stop-color="#f5ecdd"/><stop offset=".65" stop-color="#e7dac6"/><stop offset="1" stop-color="#b5a088"/></linearGradient>
  <linearGradient id="wood"><stop stop-color="#8a5a36"/><stop offset=".4" stop-color="#c08d5c"/><stop offset="1" stop-color="#6b4226"/></linearGradient>
  <linearGradient id="brass"><stop stop-color="#9a7633"/><stop offset=".4" stop-color="#f0d896"/><stop offset="1" stop-color="#8a6628"/></linearGradient>
  <radialGradient id="shadow"><stop stop-color="#2a1712" stop-opacity=".36"/><stop offset=".55" stop-color="#2a1712" stop-opacity=".2"/><stop offset="1" stop-color="#2a1712" stop-opacity="0"/></radialGradient>`;

export const shadow = (x: number, y: number, across: number, down: number): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="url(#shadow)"/>`;

const TORSO = symmetric(
  "M0,72 L18,72 C18,90 17,102 24,110 C36,120 58,124 68,134 C73,148 64,170 59,184 C65,215 46,255 41,290 C44,320 62,345 62,391 Q34,396 0,396",
);

export const DRESS_FORM = `${shadow(50, 400, 130, 330)}${shadow(14, 752, 170, 22)}
  <rect x="-4" y="390" width="8" height="352" fill="url(#brass)"/>
  <path d="M-58,748Q-10,738 -6,722H6Q10,738 58,748A58,9 0 0 1 -58,748" fill="url(#brass)"/>
  <ellipse cy="394" rx="63" ry="7" fill="url(#wood)"/>
  <path d="${TORSO}" fill="url(#form)"/>
  <path d="${symmetric("M0,72 L0,394 M42,121 C36,160 34,190 33,208 C30,240 21,270 21,290 C22,330 32,360 32,394 M0,119 Q15,119 24,110")}" fill="none" stroke="#8f7a60" stroke-opacity=".35" stroke-width=".8"/>
  <path d="M-19,74V67Q-14,62 -4,61V57A9,9 0 1 1 4,57V61Q14,62 19,67V74Q0,78 -19,74" fill="url(#wood)"/>`;

export const HANGER = `${shadow(26, 370, 200, 290)}
  <rect x="-300" y="74" width="600" height="9" fill-opacity=".06"/>
  <rect x="-300" y="58" width="600" height="8" fill="#b08c48"/><rect x="-300" y="59" width="600" height="2.5" fill="#f0dca4"/>
  <path d="M0,116V88C0,78 14,78 14,66C14,50 -12,50 -13,66" fill="none" stroke="#77592a" stroke-width="3.2" stroke-linecap="round"/>
  <path d="${symmetric("M0,106 C20,106 30,120 80,140 Q87,147 80,153 C56,146 30,140 0,140")}" fill="url(#wood)"/>`;

export const PLINTH = `${shadow(40, 520, 250, 170)}<rect x="-205" y="560" width="410" height="260" fill="url(#calico)"/>
  <ellipse cy="560" rx="205" ry="62" fill="#f7f0e5"/>`;
