import type { AboutDocument } from './aboutDocument.types';

export const CHILD_SAFETY: AboutDocument = {
  title: 'Child safety',
  introduction: 'Emmaus forbids child sexual abuse and exploitation in every form.',
  sections: [
    {
      heading: 'What is never allowed',
      paragraphs: [
        'Sexual content that involves anyone under 18, real or invented. Grooming, sextortion and trafficking. Asking a young person for photos, an address, a secret meeting or a move to another app.',
      ],
    },
    {
      heading: 'How young people are protected',
      paragraphs: [
        'Children under 13 can read, but can’t have an account.',
        'Members aged 13 to 17 can’t share a location, appear in Friends Near, or send or receive direct messages. Other members are never shown their age group.',
        'Posts and messages can’t carry pictures. Members state their own age group, so tell us if one seems false.',
      ],
    },
    {
      heading: 'How to report',
      paragraphs: [
        'If a child is in danger right now, call your local emergency number first.',
        'Open the menu on the post, message or profile and choose Report, or write to the address below. You can also report to the police or to the CyberTipline.',
      ],
      link: { label: 'Open the CyberTipline', url: 'https://report.cybertip.org/' },
    },
    {
      heading: 'What we do',
      paragraphs: [
        'We remove the content, suspend the account, and report child sexual abuse material to the authorities as the law requires.',
      ],
    },
    {
      heading: 'If this is happening to you',
      paragraphs: [
        'It is not your fault, and you are not in trouble. Stop answering, block the person and tell an adult you trust. “Need help now?” on Home lists people you can call or text.',
      ],
    },
  ],
  contactHeading: 'Our child-safety contact',
};
