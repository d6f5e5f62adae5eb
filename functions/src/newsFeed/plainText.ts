import { compile } from 'html-to-text';

// RSS does not declare whether a description is HTML: Mastodon's is, and Bluesky's is not.
const HTML_MARKUP = /<\/[a-z][a-z\d]*>|<(br|hr|img|p)[\s/>]|&(#\d+|#x[\da-f]+|[a-z]+);/i;

// Only the start of an article is kept, so the rest is not converted.
const HTML_MAX_LENGTH = 20_000;
const HTML_MAX_DEPTH = 50;

const BLOCK_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'figcaption', 'td', 'th'];
const SKIPPED_TAGS = ['img', 'hr', 'iframe', 'script', 'style', 'svg'];

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: HTML_MAX_DEPTH },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...BLOCK_TAGS.map((selector) => ({ selector, format: 'paragraph' })),
    ...SKIPPED_TAGS.map((selector) => ({ selector, format: 'skip' })),
  ],
});

/** Converts HTML or plain `source` to plain text of at most `maxLength` UTF-16 units. */
export function convertToPlainText(source: string | undefined, maxLength: number): string {
  if (!source) return '';
  const text = (HTML_MARKUP.test(source) ? convertHtml(source.slice(0, HTML_MAX_LENGTH)) : source)
    .replace(/\n\s*\n/g, '\n\n')
    .trim();
  const truncatedText =
    text.length > maxLength ? `${text.slice(0, maxLength - 1).trimEnd()}…` : text;
  // Firestore cannot store half of a surrogate pair.
  return truncatedText.replace(/\p{Cs}/gu, '');
}
