export const tier = {
  memberCount_one: '{{count, number}} member',
  memberCount_other: '{{count, number}} members',
  offer: {
    title: 'Membership',
    introduction:
      'Each tier opens its own members-only contributions and those of every cheaper tier. Cancel any time.',
    current: 'Your membership',
    included: 'Included in your membership.',
    unavailable: "You can't join this tier right now.",
    opensItem: 'Opens the contribution you were reading.',
    excludesItem: "Doesn't open the contribution you were reading.",
    requiredTierArchived: {
      title: "That contribution's tier is closed",
      description: 'Only a tier that costs at least as much opens it.',
    },
    offline: {
      title: 'Joining needs a connection',
      description: "You can pick a tier when you're back online.",
    },
    emptyTitle: 'No memberships on offer',
    emptyDescription: 'This creator has no tiers that you can join right now.',
  },
  join: {
    action_one: 'Join for {{count, number}} Coin',
    action_other: 'Join for {{count, number}} Coins',
    confirmTitle: 'Join {{tier}}?',
    confirmDescription: 'You pay {{price}} now, then every 30 days until you cancel.',
    success: "You're a member of {{tier}}",
  },
  upgrade: {
    action_one: 'Upgrade for {{count, number}} Coin',
    action_other: 'Upgrade for {{count, number}} Coins',
    confirmTitle: 'Upgrade to {{tier}}?',
    confirmDescription:
      'You pay the difference now: {{price}}. From {{date}} it renews at {{monthlyPrice}} every 30 days until you cancel.',
  },
  renewal: {
    status: {
      renewing: 'Renews on {{date}}.',
      cancelled: 'Cancelled. You keep access until {{date}}.',
      discontinued: 'No longer offered. You keep access until {{date}}.',
      lapsed: 'This membership has ended.',
    },
    cancel: 'Cancel renewal',
    resume: 'Resume',
    cancelTitle: 'Stop renewing {{tier}}?',
    cancelDescription: "You keep access until {{date}} and won't be charged again.",
    keep: 'Keep membership',
  },
  list: {
    title: 'Membership tiers',
    introduction:
      'Members pay every 30 days. Each tier also opens the contributions of your cheaper tiers.',
    emptyTitle: 'No tiers yet',
    emptyDescription: 'Offer perks and members-only contributions for a few Coins a month.',
    archived: 'Archived',
    notEligible: {
      title: 'Your tiers are paused',
      description: 'Only eligible creators can offer, create or edit tiers.',
    },
    limitReached: {
      title: 'You can have {{limit}} active tiers',
      description: 'Archive one to add another.',
    },
  },
  archive: {
    action: 'Archive',
    confirmTitle: 'Archive {{tier}}?',
    confirmDescription:
      "Nobody can join or renew it. Members keep access for the time they paid for. You can't undo this.",
    confirm: 'Archive tier',
    success: 'Tier archived',
  },
  form: {
    createTitle: 'New tier',
    editTitle: 'Edit tier',
    name: 'Name',
    namePlaceholder: 'For example, Supporters',
    price: 'Coins a month',
    perks: 'Perks',
    perksPlaceholder: 'What do members get?',
    perksHint: 'People read this before they join.',
    create: 'Create tier',
    created: 'Tier created',
    updated: 'Tier saved',
    archived: "An archived tier can't be edited.",
  },
};
