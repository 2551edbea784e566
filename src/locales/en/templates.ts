export const templates = {
  landscaping: {
    hint: 'Mow, trim, plant',
    title: 'Yard cleanup',
    description: 'Mow, trim, pull weeds and bag the yard waste. Wear work gloves and closed shoes.',
  },
  moving: {
    hint: 'Pack, lift, carry',
    title: 'Help with a move',
    description:
      'Carry boxes and furniture, load the truck and unload it. Expect stairs and heavy lifting.',
  },
  cleaning: {
    hint: 'Home or job site',
    title: 'Deep cleaning',
    description: 'Clean floors, kitchen, bathrooms and windows, and take out the trash.',
  },
  construction: {
    hint: 'Demo, frame, mix',
    title: 'Construction helper',
    description:
      'Carry materials, help the crew and keep the site clean. Wear work boots and gloves.',
  },
  painting: {
    hint: 'Inside or outside',
    title: 'Help with painting',
    description:
      'Cover and tape, prepare the walls, paint and clean up. Wear clothes that can get stained.',
  },
  hauling: {
    hint: 'Junk and debris',
    title: 'Haul away junk',
    description: 'Carry out junk and debris, load it and sweep up afterwards. Wear work gloves.',
  },
  loading: {
    hint: 'Trucks and pallets',
    title: 'Load or unload a truck',
    description: 'Move boxes and pallets on or off a truck and stack them. Expect heavy lifting.',
  },
  general_labor: {
    hint: 'Anything else',
    title: 'An extra pair of hands',
    description: 'Help with lifting, carrying, setting up and cleaning up. No experience needed.',
  },
};
