import { HOUR_MS } from '@emmaus/contracts/time';

const DEMO_POSTS = [
  {
    ageHours: 2,
    title: '',
    html: '<p>Coffee &amp; conversation after Sunday Mass is back.</p><p>Come as you are, and bring a friend if you like. You never have to give your name.</p>',
  },
  {
    ageHours: 27,
    title: 'An evening for parents',
    html: '<p>What do you say when your child comes out, and what do you wish you had said? Three families tell their stories online next week. Cameras are optional.</p>',
  },
  {
    ageHours: 75,
    title: '',
    html: '<p>We are looking for volunteers who can:</p><ul><li>check church listings</li><li>welcome new members</li><li>translate prayers into Portuguese</li></ul>',
  },
  {
    ageHours: 200,
    title: 'Notes from the retreat',
    html: '<p>We spent the weekend with Luke 24, walking in pairs as the two disciples did. Thank you to everyone who cooked, drove and listened.</p>',
  },
  {
    ageHours: 340,
    title: '',
    html: '<p>If this week was hard at home, you are not the only one. We are praying for you.</p>',
  },
];

/** The RSS of an invented account, with dates relative to `now`. */
export function buildDemoFeed(now: number): string {
  const items = DEMO_POSTS.map(
    ({ ageHours, title, html }, index) => `
    <item>
      <title>${title}</title>
      <link>https://example.org/posts/${index + 1}</link>
      <pubDate>${new Date(now - ageHours * HOUR_MS).toUTCString()}</pubDate>
      <description><![CDATA[${html}]]></description>
    </item>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0">
  <channel>
    <title>Emmaus Community</title>${items.join('')}
  </channel>
</rss>`;
}
