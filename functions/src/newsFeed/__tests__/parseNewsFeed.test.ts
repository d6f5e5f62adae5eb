import { parseNewsFeed } from '../parseNewsFeed';

const FEED_URL = 'https://example.org/news/feed';

function buildRss(...items: string[]): string {
  const itemElements = items.map((item) => `<item>${item}</item>`).join('');
  return `<rss version="2.0"><channel><title>Parish</title>${itemElements}</channel></rss>`;
}

function parseItems(...items: string[]) {
  return parseNewsFeed(buildRss(...items), FEED_URL).items;
}

function parseText(description: string) {
  return parseItems(`<description><![CDATA[${description}]]></description>`)[0]?.text;
}

describe('formats', () => {
  const url = 'https://example.org/1';
  const date = '2027-01-03T15:30:00Z';

  it.each(
    Object.entries({
      RSS: buildRss(
        `<title>Vespers</title><description>At six</description><link>${url}</link>
        <pubDate>03 Jan 2027 15:30 +0000</pubDate>`,
      ),
      RDF: `<rdf:RDF xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/"
        xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
        <channel><title>Parish</title></channel><item><title>Vespers</title><link>${url}</link>
        <description>At six</description><dc:date>${date}</dc:date></item></rdf:RDF>`,
      Atom: `<feed xmlns="http://www.w3.org/2005/Atom"><title>Parish</title><entry><id>1</id>
        <title>Vespers</title><link rel="self" href="/self"/><link href="${url}"/>
        <updated>${date}</updated><content type="html">&lt;p>At six&lt;/p></content></entry></feed>`,
      'Atom with Media RSS': `<feed xmlns="http://www.w3.org/2005/Atom"
        xmlns:media="http://search.yahoo.com/mrss/"><title>Parish</title><entry><id>1</id>
        <title>Vespers</title><link rel="alternate" href="${url}"/><published>${date}</published>
        <media:group><media:description>At six</media:description></media:group></entry></feed>`,
      'JSON Feed': JSON.stringify({
        version: 'https://jsonfeed.org/version/1.1',
        title: 'Parish',
        items: [{ id: '1', title: 'Vespers', content_text: 'At six', url, date_published: date }],
      }),
    }),
  )('reads %s', (_format, source) => {
    expect(parseNewsFeed(source, FEED_URL)).toMatchObject({
      accountName: 'Parish',
      items: [{ title: 'Vespers', text: 'At six', url, postedAt: Date.parse(date) }],
    });
  });

  it.each([
    ['a web page', '<html><body>Sign in</body></html>', 'Unrecognized feed format'],
    ['a feed without posts', buildRss(), 'no readable post'],
    ['truncated XML', buildRss('<title>A</title>').replace('</channel></rss>', ''), 'truncated'],
  ])('rejects %s', (_description, source, expectedMessage) => {
    expect(() => parseNewsFeed(source, FEED_URL)).toThrow(expectedMessage);
  });
});

describe('selection', () => {
  it('keeps the latest 30 posts of a feed that lists the oldest first', () => {
    const items = Array.from(
      { length: 31 },
      (_, index) => `<title>${index + 1}</title><pubDate>${index + 1} Jan 2027 12:00 GMT</pubDate>`,
    );

    const titles = parseItems(...items).map(({ title }) => title);

    expect([titles.length, titles[0], titles.at(-1)]).toEqual([30, '31', '2']);
  });

  it('keeps one copy of a repeated post', () => {
    expect(parseItems('<title>A</title>', '<title>A</title>')).toHaveLength(1);
  });

  it('keeps different posts that share a guid', () => {
    const items = ['A', 'B'].map((title) => `<title>${title}</title><guid>1</guid>`);

    expect(parseItems(...items)).toHaveLength(2);
  });
});

describe('text', () => {
  it.each([
    ['<p>One</p><p>Two<br>Three</p>', 'One\n\nTwo\nThree'],
    ['<h2>Advent</h2><a href="https://example.org">Read</a>', 'Advent\n\nRead'],
    ['<img src="https://example.org/pixel.gif" alt="x">Hi<script>run()</script>', 'Hi'],
    ['Bread &amp; wine [&#8230;]', 'Bread & wine […]'],
    ['Bread & wine\nAll welcome <3', 'Bread & wine\nAll welcome <3'],
    ['Write to <ana@example.org>', 'Write to <ana@example.org>'],
  ])('converts %j', (description, expectedText) => {
    expect(parseText(description)).toBe(expectedText);
  });

  it('truncates a long post without splitting a surrogate pair', () => {
    expect(parseText('🙏'.repeat(400))).toBe(`${'🙏'.repeat(299)}…`);
  });

  it('drops a title that repeats the text', () => {
    expect(parseItems('<title>Amen</title><description>Amen</description>')[0]?.title).toBeNull();
  });
});

describe('links', () => {
  it.each([
    ['<link>/posts/1</link>', 'https://example.org/posts/1'],
    ['<guid>https://example.org/2</guid>', 'https://example.org/2'],
    ['<guid isPermaLink="false">https://example.org/2</guid>', null],
    ['<link>javascript:run()</link>', null],
  ])('reads %s as %s', (element, expectedUrl) => {
    expect(parseItems(`<title>A</title>${element}`)[0]?.url).toBe(expectedUrl);
  });
});

describe('dates', () => {
  it.each([
    ['Sáb, 25 Dez 2027 09:00:00 -0300', Date.UTC(2027, 11, 25, 12)],
    ['mar, 05 ene 2027 12:00:00 GMT', Date.UTC(2027, 0, 5, 12)],
    ['soon', null],
  ])('reads "%s"', (date, expectedTime) => {
    expect(parseItems(`<title>A</title><pubDate>${date}</pubDate>`)[0]?.postedAt).toBe(
      expectedTime,
    );
  });
});
