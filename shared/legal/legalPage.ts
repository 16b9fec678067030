/** Plain text throughout: the app and the server's public pages each lay it out. */
export interface LegalSection {
  heading: string;
  paragraphs: string[];
  /** A bulleted list, after the paragraphs. */
  points?: string[];
}

export interface LegalPage {
  title: string;
  summary: string;
  sections: LegalSection[];
}

/** The operator's settings that the text quotes. */
export interface LegalFacts {
  minimumAge: number;
  supportEmail: string;
}
