/** While "unasked", the phone will show its prompt. After "denied", only the phone's Settings can change it. */
export type Permission = "unasked" | "granted" | "denied";
