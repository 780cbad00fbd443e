/** Fictional people, as `[displayName, bio]` by the local part of their email address. */
export const DEMO_PEOPLE = {
  ava: ['Ava T', 'New in town. Always up for good coffee and a bad game of tennis.'],
  mateo: ['Mateo R', 'I organise more football than I can play. Beginners get the first pass.'],
  ines: ['Inés G', 'History teacher and quiz captain. I know where the good chivitos are.'],
  lucia: ['Lucía P', 'Architect by day. I will make you look up at the balconies.'],
  sofi: ['Sofi M', 'Bookseller. Usually early, usually reading.'],
  nico: ['Nico B', 'Drummer in a candombe group. Usually late, always sorry.'],
  mara: ['Mara K', 'Remote developer who needs reasons to leave the flat.'],
  valen: ['Valentina O', 'Nurse with odd shifts, so my weekend may be your Tuesday.'],
  tom: ['Tom W', 'From Leeds, here for a year. Correct my Spanish, please.'],
  emma: ['Emma L', 'Illustrator. I carry spare pencils for strangers.'],
  diego: ['Diego F', 'Chess, cortados and long arguments about films.'],
  joaco: ['Joaco S', 'Engineering student. Any sport with a ball.'],
  cami: ['Camila D', 'Tango since I was twelve. Patient with beginners.'],
  yuki: ['Yuki N', 'Cycling around South America, very slowly.'],
  marian: ['Marián V', 'I run so that I can have a second breakfast.'],
  paula: ['Paula Z', 'Climber, vet, friend of every dog on the Rambla.'],
  omar: ['Omar H', 'Photographer. Happiest an hour before sunset.'],
  rick: ['Rick J', 'Ask me about passive income.'],
  fede: ['Fede C', 'Home brewer and owner of too many board games.'],
  bruno: ['Bruno A', 'From Porto Alegre. I bring the mate, you bring the biscuits.'],
} as const;

export type PersonKey = keyof typeof DEMO_PEOPLE;

export const MODERATOR_KEY = 'ines' satisfies PersonKey;
