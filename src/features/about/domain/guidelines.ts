import type { AboutDocument } from './aboutDocument.types';

export const GUIDELINES: AboutDocument = {
  title: 'Community guidelines',
  introduction: 'Many people arrive here hurt. Treat each one as a companion on the road.',
  sections: [
    {
      heading: 'Everyone’s dignity is settled',
      paragraphs: [
        'Ask hard questions, doubt and disagree. But nobody here has to defend who they are. No slurs, threats, harassment or hate, and no urging anyone to change their orientation or gender identity.',
      ],
    },
    {
      heading: 'Never out anyone',
      paragraphs: [
        'Who you meet here stays here. Don’t pass on a member’s name, photo, words or whereabouts, and don’t try to work out who or where someone is.',
      ],
    },
    {
      heading: 'Respect each person’s path',
      paragraphs: [
        'Members are married, single and celibate, out and not out, in the pews and far from them. Speak from your own life, and don’t push anyone to come out, to leave a church or to stay in one.',
      ],
    },
    {
      heading: 'Keep it fit for all ages',
      paragraphs: [
        'Teenagers read and write here too. Emmaus is not a dating app: no sexual content or advances, and nothing that encourages violence or self-harm.',
      ],
    },
    {
      heading: 'Be honest',
      paragraphs: [
        'A nickname is welcome. Posing as someone else or lying about your age is not. No spam, selling, asking for money or anything illegal.',
      ],
    },
    {
      heading: 'Meet with care',
      paragraphs: [
        'We don’t verify who members are. Meet in a public place, tell someone you trust, and get there and back on your own.',
      ],
    },
    {
      heading: 'When something is wrong',
      paragraphs: [
        'Open the menu on a post, reply, message or profile to report it or to block its author. We don’t tell the author about either.',
        'We don’t tolerate abuse. Volunteer editors review reports, remove content and suspend accounts. They are not an emergency service.',
      ],
    },
  ],
  contactHeading: 'Think we got a decision wrong?',
};
