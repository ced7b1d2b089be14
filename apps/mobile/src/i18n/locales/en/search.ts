export const search = {
  placeholder: 'Search Goodturn',
  introduction: 'Find answers, guides, people, communities, opportunities and Live conversations.',
  ownTags: 'Your tags',
  otherTags: 'More to explore',
  seeAll: 'See all',
  seeAllOfKind: 'See all: {{kind}}',
  tabs: {
    all: 'All',
    contributions: 'Contributions',
    people: 'People',
    communities: 'Communities',
    opportunities: 'Opportunities',
    live: 'Live',
  },
  recent: {
    title: 'Recent searches',
    clear: 'Clear all',
    remove: 'Remove “{{term}}” from recent searches',
  },
  noResults: {
    title: 'No results for “{{term}}”',
    browseTags: 'Or browse your tags',
    filtered: {
      description: 'There may be a match outside this filter.',
      action: 'Search everything',
    },
    unfiltered: {
      description: 'Try fewer words or another spelling, or ask. Someone here may know.',
      action: 'Ask a question',
    },
  },
};
