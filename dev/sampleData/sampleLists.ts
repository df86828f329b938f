import type { ListSeed, TaskSeed } from './addLists';

function createDoneTasks(...titles: string[]): TaskSeed[] {
  return titles.map((title) => ({ title, done: true }));
}

const NEW_FLAT: ListSeed = {
  title: 'New flat',
  color: 'teal',
  children: [
    { title: 'Paperwork', done: true, children: createDoneTasks('Sign the lease', 'Pay the deposit') },
    {
      title: 'Kitchen',
      children: [
        ...createDoneTasks('Measure everything'),
        {
          title: 'Paint',
          notes: 'Two coats, matte white. Tape the window frame first.',
          due: { dayOffset: 3, hour: 10 },
          reminderOffsetMin: 30,
          color: 'amber',
          children: [...createDoneTasks('Pick a paint color', 'Fill the holes', 'First coat'), 'Second coat'],
        },
        { title: 'Order worktop', due: { dayOffset: -1 }, priority: 'high' },
        { title: 'Lighting', children: [...createDoneTasks('Choose pendants'), 'Fit the LED strip'] },
        'Book the plumber',
      ],
    },
    {
      title: 'Bedroom',
      children: [
        {
          title: 'Walls and ceiling',
          children: [
            ...createDoneTasks('Strip the wallpaper'),
            {
              title: 'Supplies',
              children: [
                {
                  title: 'Hardware store',
                  children: [{ title: 'Buy ceiling paint', due: { dayOffset: 0 } }, 'Rollers and trays'],
                },
              ],
            },
          ],
        },
        { title: 'Assemble the wardrobe', due: { dayOffset: 9 }, priority: 'low' },
      ],
    },
    { title: 'Moving day', due: { dayOffset: 16 }, children: ['Rent a van', 'Label the boxes'] },
  ],
};

const THESIS: ListSeed = {
  title: 'Thesis',
  color: 'violet',
  children: [
    ...createDoneTasks('Chapter 1', 'Chapter 2'),
    {
      title: 'Chapter 3',
      children: [
        ...createDoneTasks('Method'),
        {
          title: 'Data',
          children: [
            ...createDoneTasks('Clean the responses'),
            { title: 'Rerun survey', due: { dayOffset: 5 }, priority: 'medium' },
          ],
        },
      ],
    },
    { title: 'Chapter 4', children: [...createDoneTasks('Outline'), 'Draw the charts', 'First draft'] },
    { title: 'Send to supervisor', due: { dayOffset: 12, hour: 9 } },
  ],
};

const LISBON_TRIP: ListSeed = {
  title: 'Lisbon trip',
  color: 'amber',
  children: [
    { title: 'Travel', children: createDoneTasks('Book flights', 'Book the guesthouse') },
    {
      title: 'Things to see',
      children: [
        ...createDoneTasks('Tram 28 tickets'),
        { title: 'Tile museum', notes: 'Five centuries of hand-painted tiles, closed Mondays' },
      ],
    },
    {
      title: 'Packing',
      children: [
        ...createDoneTasks('Passports'),
        { title: 'Pack chargers', due: { dayOffset: 0, hour: 20 }, reminderOffsetMin: 60 },
      ],
    },
  ],
};

export const SAMPLE_LISTS = [NEW_FLAT, THESIS, LISBON_TRIP];
