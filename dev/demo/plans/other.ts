import type {DemoPlan} from '../DemoPlan';

export const OTHER_PLANS: DemoPlan[] = [
  {
    pitch: 'Sketching in the plaza, pencils provided',
    category: 'other',
    venue: 'Plaza Zabala',
    start: {minutesFromNow: -5},
    people: ['emma', 'yuki'],
    durationMin: 150,
  },
  {
    pitch: 'Mate and sunset on the Rambla wall',
    category: 'other',
    venue: 'Plaza Del Carnaval Del Uruguay',
    start: {hour: 19},
    people: ['bruno', 'lucia', 'omar', 'sofi', 'mara', 'tom', 'emma'],
    cover: 'sunset',
    messages: [
      {
        sender: 'bruno',
        text: 'I’ll bring two flasks. Never tried mate? Even better',
        isPinned: true,
      },
      {
        sender: 'omar',
        text: 'This was the view last time',
        photo: 'sunset',
        reactions: {lucia: '😮', sofi: '❤️', mara: '❤️'},
      },
    ],
  },
  {
    pitch: 'Board games, I’ll teach the rules',
    category: 'other',
    venue: 'Montevideo Beer Club',
    start: {minutesFromNow: 180},
    people: ['fede', 'diego', 'mara'],
    capacity: 6,
    durationMin: 180,
  },
  {
    pitch: 'Photo walk through the Old City, phones welcome',
    category: 'other',
    venue: 'Plaza Independencia',
    start: {hour: 16},
    people: ['omar', 'emma', 'lucia'],
    capacity: 8,
  },
  {
    pitch: 'Dog walk round the lake, borrow one of mine',
    category: 'other',
    venue: 'Parque José Enrique Rodo',
    start: {hour: 9, dayOffset: 1},
    people: ['paula', 'valen'],
    durationMin: 60,
  },
  {
    pitch: 'Follow the candombe drums through Barrio Sur',
    category: 'other',
    venue: 'Plaza Alfredo Zitarrosa',
    start: {hour: 19, dayOffset: 3},
    people: ['nico', 'ines', 'tom', 'yuki', 'cami'],
  },
  {
    pitch: 'Picnic by the lake, everyone brings one thing',
    category: 'other',
    venue: 'Parque José Enrique Rodo',
    start: {hour: 13, dayOffset: 1},
    people: ['ava', 'lucia', 'emma'],
    audience: 'approval',
    capacity: 6,
    joinNotes: {
      yuki: 'In town until Sunday. I can bring onigiri!',
      mara: 'We met on the balconies tour. I’ll bring lemonade',
    },
  },
  {
    pitch: 'Surprise birthday cake for Emma, don’t tell her',
    category: 'other',
    venue: 'Plaza Zabala',
    start: {hour: 18, dayOffset: 2},
    people: ['sofi', 'ava', 'mateo', 'tom'],
    audience: 'invite',
    messages: [
      {sender: 'sofi', text: 'I’ll walk her past the fountain at ten past', reactions: {tom: '👍'}},
    ],
  },
];
