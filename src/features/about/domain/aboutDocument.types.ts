export interface DocumentSection {
  heading: string;
  paragraphs: string[];
  link?: { label: string; url: string };
}

export interface AboutDocument {
  title: string;
  introduction: string;
  sections: DocumentSection[];
  /** Stands above the operator's address. */
  contactHeading: string;
}
