import type {DemoPlan} from '../DemoPlan';

export const PAST_PLANS: DemoPlan[] = [
  {
    pitch: 'Doubles, any level, loser buys the lemonade',
    category: 'sports',
    venue: 'Club Biguá de Villa Biarritz',
    start: {hour: 18, dayOffset: -5},
    people: ['ava', 'lucia', 'mateo', 'diego'],
    messages: [
      {sender: 'lucia', text: 'Same time next week?'},
      {sender: 'ava', text: 'Yes! I want a rematch'},
    ],
  },
  {
    pitch: 'Market stroll and second-hand books',
    category: 'other',
    venue: 'Plaza de Cagancha',
    start: {hour: 11, dayOffset: -12},
    people: ['ava', 'sofi', 'emma', 'tom', 'ines'],
    messages: [{sender: 'ava', text: 'Bring a bag, you’ll need it'}],
  },
  {
    pitch: 'Kickabout by the stadium, all levels',
    category: 'sports',
    venue: 'Estadio Centenario',
    start: {hour: 19, dayOffset: -8},
    people: ['mateo', 'ava', 'joaco', 'nico', 'bruno', 'paula'],
    messages: [{sender: 'ava', text: 'I’ll bring water and oranges'}],
  },
  {
    pitch: 'Futsal, two players short',
    category: 'sports',
    venue: 'El Galpón Futbol 5',
    start: {hour: 20, dayOffset: -20},
    people: ['mateo', 'joaco', 'fede', 'diego', 'marian'],
  },
  {
    pitch: 'Art deco balconies walking tour',
    category: 'other',
    venue: 'Plaza Independencia',
    start: {hour: 16, dayOffset: -3},
    people: ['lucia', 'ava', 'omar', 'yuki', 'mara'],
    messages: [
      {sender: 'lucia', text: 'Meet by the statue. Comfortable shoes!'},
      {sender: 'ava', text: 'On my way'},
    ],
  },
  {
    pitch: 'Quiz night warm-up round',
    category: 'nightlife',
    venue: 'The Shannon Irish Pub',
    start: {hour: 21, dayOffset: -15},
    people: ['ines', 'tom', 'diego', 'valen', 'cami', 'mateo'],
  },
  {
    pitch: 'Silent reading hour, talking after',
    category: 'coffee',
    venue: 'Escaramuza',
    start: {hour: 17, dayOffset: -26},
    people: ['sofi', 'ava', 'emma', 'mara'],
  },
];
