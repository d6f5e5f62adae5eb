import type { AboutDocument } from './aboutDocument.types';

/** Says in members' words what docs/privacy.md specifies. Change the two together. */
export const PRIVACY_NOTICE: AboutDocument = {
  title: 'Privacy notice',
  introduction:
    'Being here can reveal your faith and who you are. So Emmaus has no ads and no analytics, and keeps as little as it can.',
  sections: [
    {
      heading: 'If you only read',
      paragraphs: [
        'You need no account, and we keep no record of what you read. Favorites, bookmarks, searches and drafts stay on this phone.',
      ],
    },
    {
      heading: 'If you join',
      paragraphs: [
        'With your consent, we store your email address, age group, profile and passkeys, what you write, whom you block, the posts you pray for, and the discussions and groups you join.',
        'Anyone can join. Members can see your name, photo, bio and denomination, and what you write on the wall and in discussions. They never see your email address or age group. Visitors see none of it.',
      ],
    },
    {
      heading: 'Your location',
      paragraphs: [
        'It is shared only if you turn that on. This phone rounds it to about a kilometer before sending it, and we keep only the latest one. Adults who also share can see that rough area and their distance from it.',
        'Turning sharing off deletes it, and so do 7 days without an update. The app won’t share it in countries where we know the law puts you at risk.',
      ],
    },
    {
      heading: 'Direct messages',
      paragraphs: [
        'In the app, only the two of you can read them, unless one of you reports a message. They are not end-to-end encrypted.',
      ],
    },
    {
      heading: 'Blocks and reports',
      paragraphs: [
        'A block hides you from each other and stops direct messages. We don’t tell the other person, but someone with a modified app could still read your posts and discussion messages, and work out who blocked them.',
        'A report shows editors who made it and a copy of what was reported. It is deleted 90 days after they resolve it.',
      ],
    },
    {
      heading: 'Who else handles your data',
      paragraphs: [
        'Emmaus runs on Google’s Firebase, which sees your IP address and processes sign-ins in the United States. Our email provider sees your address and sign-in codes. The people who operate Emmaus can access the database, and could be required by law to disclose it. We never sell your data.',
        'When you open a link or play audio, that site sees your IP address, and a page can appear in your browser’s history.',
      ],
    },
    {
      heading: 'Leaving, and your rights',
      paragraphs: [
        'In Profile you can correct your details, download your data, or withdraw your consent by deleting your account. You can also complain to your data protection authority.',
        'Deleting removes your profile, email address, location, posts, replies, memberships, blocks and passkeys. Your messages stay under “Deleted member” unless you choose to erase their text.',
      ],
    },
  ],
  contactHeading: 'Questions about your data?',
};
