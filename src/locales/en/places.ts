export const places = {
  searchLabel: 'Search for a place',
  placeholder: 'Town or ZIP code',
  hint: 'Type a town, neighborhood or ZIP code.',
  noResults: "We couldn't find that place. Try a nearby town or a ZIP code.",
};
