import type { EventType } from '@ripieno/contract/schedule/terms';
import { BIG_BAND, WIND_BAND } from './ensembles.ts';
import { sampleId } from './sample.ts';

export const PROJECTS = {
  current: sampleId('project', 1),
  past: sampleId('project', 2),
  next: sampleId('project', 3),
  bigBand: sampleId('project', 4),
};

export interface PlannedEvent {
  type: EventType;
  /** Counted from the coming Tuesday, as all days here are. */
  day: number;
  /** Makes it a weekly series of this many events. */
  weeks?: number;
  from: string;
  to: string;
  call?: string;
  venue: string;
  title?: string;
  notes?: string;
  sections?: string[];
  isPublic?: boolean;
  /** The reasons, by day. */
  cancelled?: Record<number, string>;
}

interface PlannedProject {
  id: string;
  ensembleId: string;
  theme: string;
  days: [first: number, last: number];
  events: PlannedEvent[];
}

const tuesdays = {
  type: 'rehearsal',
  from: '19:30',
  to: '21:30',
  venue: 'Band room, Mill Lane',
} as const;

export const SEASON: PlannedProject[] = [
  {
    id: PROJECTS.current,
    ensembleId: WIND_BAND,
    theme: 'Folk Songs and Marches',
    days: [-29, 54],
    events: [
      { ...tuesdays, day: -28, weeks: 12, cancelled: { 14: 'The band room is being repainted.' } },
      {
        type: 'rehearsal',
        title: 'Brass sectional',
        day: 2,
        from: '19:00',
        to: '20:30',
        venue: 'School hall',
        sections: ['Horns', 'Trumpets', 'Low brass'],
        notes: 'Bring straight and cup mutes, and a pencil.',
      },
      {
        type: 'rehearsal',
        title: 'Clarinet sectional',
        day: 9,
        from: '19:00',
        to: '20:30',
        venue: 'Library annex',
        sections: ['Clarinets'],
      },
      {
        type: 'performance',
        title: 'Opening of the covered market',
        day: 11,
        call: '13:30',
        from: '14:00',
        to: '15:30',
        venue: 'Market square',
        notes: 'Band jackets. Bring pegs for your music: it is windy there.',
        isPublic: true,
      },
      {
        type: 'meeting',
        title: 'Annual general meeting',
        day: 23,
        from: '20:00',
        to: '21:30',
        venue: 'The Tuning Fork, upstairs',
      },
      {
        type: 'rehearsal',
        title: 'Dress rehearsal',
        day: 52,
        from: '19:00',
        to: '22:00',
        venue: 'Exampleton Town Hall',
      },
      {
        type: 'concert',
        title: 'Folk Songs and Marches',
        day: 53,
        call: '18:45',
        from: '20:00',
        to: '22:15',
        venue: 'Exampleton Town Hall',
        notes: 'Concert black. Bring your own stand.\nPercussion loads the van at 17:00.',
        isPublic: true,
      },
    ],
  },
  {
    id: PROJECTS.past,
    ensembleId: WIND_BAND,
    theme: 'Music from the Movies',
    days: [-113, -37],
    events: [
      { ...tuesdays, day: -112, weeks: 11 },
      {
        type: 'concert',
        title: 'A Night at the Movies',
        day: -38,
        call: '18:45',
        from: '20:00',
        to: '22:00',
        venue: 'The Old Picture House',
        isPublic: true,
      },
    ],
  },
  {
    id: PROJECTS.next,
    ensembleId: WIND_BAND,
    theme: 'Dances from Five Continents',
    days: [62, 124],
    events: [
      { ...tuesdays, day: 63, weeks: 9 },
      {
        type: 'concert',
        title: 'Bandstand concert',
        day: 124,
        call: '14:15',
        from: '15:00',
        to: '16:30',
        venue: 'Exampleton Park',
        isPublic: true,
      },
    ],
  },
  {
    id: PROJECTS.bigBand,
    ensembleId: BIG_BAND,
    theme: 'Swing Nights',
    days: [-20, 40],
    events: [
      {
        type: 'rehearsal',
        day: -13,
        weeks: 7,
        from: '20:00',
        to: '22:00',
        venue: 'Sample Street Studio',
      },
      // It overlaps the wind band's market performance.
      {
        type: 'performance',
        title: 'Tea dance',
        day: 11,
        call: '14:30',
        from: '15:00',
        to: '17:30',
        venue: 'Corn Exchange',
        notes: 'White shirt, red tie.',
      },
    ],
  },
];
