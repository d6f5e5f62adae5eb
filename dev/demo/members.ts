import type { MemberSeed } from './seedMember';

type DemoMember = MemberSeed & { description: string };

/** The test logins. Each signs in with a real code from the dev inbox. */
export const DEMO_MEMBERS = {
  ana: {
    id: 'demo-ana',
    email: 'ana@example.org',
    displayName: 'Ana',
    bio: 'Finding my way back, one Sunday at a time.',
    denomination: 'catholic',
    description: 'member',
  },
  mateo: {
    id: 'demo-mateo',
    email: 'mateo@example.org',
    displayName: 'Mateo',
    bio: 'Sings in the choir, usually in tune.',
    denomination: 'catholic',
    description: 'member',
  },
  joy: {
    id: 'demo-joy',
    email: 'joy@example.org',
    displayName: 'Joy',
    bio: 'New to Brooklyn',
    denomination: 'episcopal_anglican',
    description: 'member',
  },
  teresa: {
    id: 'demo-teresa',
    email: 'teresa@example.org',
    displayName: 'Teresa',
    bio: 'Proud mom',
    denomination: 'catholic',
    description: 'member',
  },
  max: {
    id: 'demo-max',
    email: 'max@example.org',
    displayName: 'Maximiliana Wolkenstein-Abreus',
    bio: 'Organist, gardener and slow reader of long books. I grew up Lutheran in Porto Alegre, wandered for twenty years, and now help with the coffee after the early service. Ask me about hymns or tomatoes.',
    denomination: 'lutheran',
    description: 'member with the longest name',
  },
  ruth: {
    id: 'demo-ruth',
    email: 'ruth@example.org',
    displayName: 'Ruth',
    denomination: 'methodist',
    role: 'editor',
    description: 'editor',
  },
  eli: {
    id: 'demo-eli',
    email: 'eli@example.org',
    displayName: 'Eli',
    ageGroup: 'teen',
    description: 'member aged 13–17',
  },
  sam: {
    id: 'demo-sam',
    email: 'sam@example.org',
    displayName: 'Sam',
    status: 'suspended',
    description: 'suspended member',
  },
} satisfies Record<string, DemoMember>;

export type DemoMemberName = keyof typeof DEMO_MEMBERS;
