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
        'You need no account, and our database holds nothing about you. Your favorites, bookmarks and searches never leave this phone.',
      ],
    },
    {
      heading: 'If you join',
      paragraphs: [
        'We use your email address to sign you in. If you don’t finish joining, it is deleted within 2 days.',
        'With your consent, we store your profile, age group, settings, sign-in times and passkeys, what you write, propose or report, whom you block, the posts you pray for, the groups and chats you join, and when you last read each chat. We keep these until you delete them or your account.',
      ],
    },
    {
      heading: 'What members see',
      paragraphs: [
        'Anyone 13 or older can join, and we don’t verify who they are. Members see your name, photo, bio, denomination and join date, and what you write on the wall and in discussions. Visitors see none of it.',
        'Members never see your email address, your age group or the meetup groups you join. A photo loses its hidden details, such as where it was taken, before it leaves this phone.',
      ],
    },
    {
      heading: 'Your location',
      paragraphs: [
        'It is shared only if you turn that on. This phone rounds it to about a kilometer before sending it, and we keep only the latest one. Adults who share a location within 100 km see that rough area and its distance. We can’t check that they are really there.',
        'Turning sharing off or signing out deletes it, which takes a connection. Otherwise it is deleted after 7 days without an update. The app won’t share it in countries where we know the law puts you at risk.',
      ],
    },
    {
      heading: 'Direct messages',
      paragraphs: [
        'In the app, only the two of you can read them. Editors see a message only if it is reported. Nothing in Emmaus is end-to-end encrypted.',
      ],
    },
    {
      heading: 'Blocks and reports',
      paragraphs: [
        'A block hides you from each other and stops direct messages. We don’t tell the other person. But with a modified app they could still read what you write on the wall and in discussions, and work out that you blocked them.',
        'A report gives editors your note, who made it and a copy of what was reported. It is deleted 90 days after they resolve it. A post they remove is hidden, and stays stored until its author’s account is deleted.',
      ],
    },
    {
      heading: 'Who else handles your data',
      paragraphs: [
        'The people who operate Emmaus can read everything on its server, and could be required by law to disclose it. We never sell your data.',
        'The server is Google’s Firebase, which processes sign-ins in the United States. It sees every phone’s IP address, a visitor’s too, and our logs can keep it. To limit abuse, we keep scrambled forms of the email and IP addresses used to sign in for about 2 days.',
        'Our email provider sees your address and sign-in codes. Those emails don’t name this app.',
        'When you open a link, get directions or play audio, that service sees your IP address. Your browser or maps app may keep the visit in its history.',
      ],
    },
    {
      heading: 'On this phone',
      paragraphs: [
        'Signing out erases your profile, drafts, unsent messages, favorites, bookmarks and reminders from this phone. Display settings and the app lock stay. Your PIN is stored only here, in scrambled form.',
        'A passkey stays in your password manager, under a neutral account name and our web address.',
      ],
    },
    {
      heading: 'Leaving, and your rights',
      paragraphs: [
        'In Profile you can correct your details, download your data, or withdraw your consent by deleting your account. You can also complain to your data protection authority.',
        'Deleting removes your profile, email address, location, posts, replies, live talks, memberships, proposals, blocks and passkeys.',
        'Some things stay, without your name: your messages, as “Deleted member”, unless you choose to erase their text; discussions you started; approved groups; and reports, until their 90 days are up. A direct chat keeps your old account number until the other person’s account is deleted too.',
        'If you were suspended, a scrambled form of your email address stays for a year.',
      ],
    },
  ],
  contactHeading: 'Questions about your data?',
};
