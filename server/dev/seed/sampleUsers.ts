import type { Category, Role } from '../../src/http/schemas.ts';
import type { SpokenLanguage } from '../../src/modules/users/schemas.ts';
import type { PlaceKey } from './places.ts';

export interface SampleUser {
  displayName: string;
  role: Role;
  home: PlaceKey;
  languages: SpokenLanguage[];
  bio: string;
  skills?: Category[];
  yearsExperience?: number;
}

/** Each signs in as <key>@example.com. Marco and Dana are the test logins. */
export const SAMPLE_USERS = {
  dana: {
    displayName: 'Dana S.',
    role: 'employer',
    home: 'loganSquare',
    languages: ['en'],
    bio: 'I look after a three-flat in Logan Square. I pay at the end of the day, and there is always coffee.',
  },
  ray: {
    displayName: 'Ray K.',
    role: 'employer',
    home: 'avondale',
    languages: ['en', 'pl'],
    bio: 'General contractor: decks, porches and gut rehabs on the Northwest Side.',
  },
  priya: {
    displayName: 'Priya N.',
    role: 'employer',
    home: 'bridgeport',
    languages: ['en'],
    bio: 'Homeowner with an old house and a big yard.',
  },
  joe: {
    displayName: 'Joe W.',
    role: 'employer',
    home: 'westTown',
    languages: ['en'],
    bio: 'I run a restaurant supply warehouse. Trucks come in most days.',
  },
  carmen: {
    displayName: 'Carmen V.',
    role: 'employer',
    home: 'southLawndale',
    languages: ['es', 'en'],
    bio: 'Administro edificios de apartamentos en La Villita y Cicero.',
  },
  helen: {
    displayName: 'Helen T.',
    role: 'employer',
    home: 'oakPark',
    languages: ['en'],
    bio: 'Retired teacher, slowly downsizing.',
  },
  marco: {
    displayName: 'Marco R.',
    role: 'worker',
    home: 'westTown',
    languages: ['en', 'es'],
    bio: 'Moving, yard work and framing. I bring my own gloves and straps, and I show up on time.',
    skills: ['moving', 'landscaping', 'construction'],
    yearsExperience: 5,
  },
  luis: {
    displayName: 'Luis O.',
    role: 'worker',
    home: 'lowerWestSide',
    languages: ['es', 'en'],
    bio: 'Ocho años en mudanzas y bodegas. Tengo camioneta.',
    skills: ['moving', 'loading', 'hauling'],
    yearsExperience: 8,
  },
  ana: {
    displayName: 'Ana C.',
    role: 'worker',
    home: 'belmontCragin',
    languages: ['es', 'en'],
    bio: 'Move-out cleans and interior painting. Careful with edges and floors.',
    skills: ['cleaning', 'painting'],
    yearsExperience: 4,
  },
  tomasz: {
    displayName: 'Tomasz B.',
    role: 'worker',
    home: 'portagePark',
    languages: ['pl', 'en'],
    bio: 'Carpenter with my own hand tools. Drywall, framing and trim.',
    skills: ['construction', 'painting'],
    yearsExperience: 14,
  },
  keisha: {
    displayName: 'Keisha M.',
    role: 'worker',
    home: 'douglas',
    languages: ['en'],
    bio: 'Warehouse and event set-up. Free on most mornings.',
    skills: ['loading', 'general_labor', 'cleaning'],
    yearsExperience: 3,
  },
  diego: {
    displayName: 'Diego F.',
    role: 'worker',
    home: 'brightonPark',
    languages: ['es'],
    bio: 'Jardinería, concreto y demolición. Puedo empezar temprano.',
    skills: ['landscaping', 'construction', 'hauling'],
    yearsExperience: 6,
  },
  samuel: {
    displayName: 'Samuel J.',
    role: 'worker',
    home: 'eastGarfieldPark',
    languages: ['en', 'fr', 'ht'],
    bio: 'Strong, careful and quick to learn.',
    skills: ['moving', 'general_labor'],
    yearsExperience: 2,
  },
  terrell: {
    displayName: 'Terrell B.',
    role: 'worker',
    home: 'hydePark',
    languages: ['en'],
    bio: 'Student looking for day work between classes.',
    skills: ['moving', 'loading'],
    yearsExperience: 1,
  },
} satisfies Record<string, SampleUser>;

export type UserKey = keyof typeof SAMPLE_USERS;
