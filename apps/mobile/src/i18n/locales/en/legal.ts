export const legal = {
  guidelines: {
    title: 'Community guidelines',
    summary:
      'People come to Goodturn with a problem in front of them. These guidelines apply to everything you share here, including messages and Live rooms.',
    sections: {
      usefulness: {
        title: 'Share what you know',
        body: "Say what you tried and what happened. Be clear about what you're unsure of, credit other people's work, and say so if you stand to gain from something you recommend. Don't post spam, scams or claims you know are false.",
      },
      respect: {
        title: 'Be decent',
        body: "Everyone was a beginner once. Disagree with the idea and leave the person out of it. No harassment, threats or hate, no pretending to be someone else, and no sharing of other people's private details.",
      },
      safety: {
        title: 'Keep people safe',
        body: "Someone may act on your advice. Point out the risks, and say when a job needs a professional. Don't post anything illegal, sexually explicit or graphically violent, or anything that encourages people to hurt themselves or others.",
      },
      reputation: {
        title: 'Earn your reputation',
        body: "Mark something helpful because it helped. Don't trade marks, use extra accounts, or stage answers and collaborations. Before approving a creator, our staff look at where the points came from.",
      },
      selling: {
        title: 'Sell fairly',
        body: "If you charge Coins, write a preview that honestly describes what's inside, and deliver the perks you promise to members. If staff remove a paid contribution, people who unlocked it in the last 14 days get their Coins back.",
      },
      communities: {
        title: "Follow each community's rules",
        body: 'Communities can add rules of their own. Their owners and moderators can remove posts and members, but they cannot take away your reputation.',
      },
      enforcement: {
        title: 'When something is wrong',
        body: "Report it from its menu. The person you report is never told who you are. You can also block anyone, at any time.\n\nOnly Goodturn staff uphold reports. When they do, the content is removed, its author loses 30 reputation points and is told why, and a creator's selling is suspended. If staff overturn the decision, the points come back.",
      },
    },
  },
  privacy: {
    title: 'Privacy',
    summary:
      'Goodturn keeps what it needs to work. The app has no advertising and no third-party trackers, and it never asks for your contacts or your location.',
    sections: {
      storage: {
        title: 'What we keep',
        body: "Your e-mail address and profile; what you post and send; who you follow and block; the communities you join; your marks, votes, saves and reports; and your reputation, Coin and Earnings history. Your app store handles payments, so we never see your card.\n\nFor sign-in we keep each device's name and when it was last used, and the public half of each passkey. To stop abuse, we keep the IP address that asked for a code for about an hour, and a record of wrong codes for about a day.",
      },
      visibility: {
        title: 'Who can see it',
        body: "Other members can see your profile, your reputation, and who you follow and who follows you. Each contribution is shown to the audience you chose for it. Anyone with the link can see your profile and your public contributions, even without the app.\n\nOther members can't see your e-mail address, saved items or Coin balance. A creator can see that you unlocked their work or became a member, and a gift is shown to the room. Staff see your e-mail address when you ask for a payout.",
      },
      messages: {
        title: 'Conversations and reports',
        body: "Messages are shown to the people in the conversation. They are stored on our servers and are not end-to-end encrypted. A Live room keeps its transcript after it ends.\n\nWhen something is reported, including a message, staff see a copy of it. A community's moderators also see reports about its posts.",
      },
      usage: {
        title: 'How we use it',
        body: 'Your tags, follows and communities decide what we suggest. What you spend never does. We use your e-mail address for sign-in codes and payouts, never for marketing. The region set on your device is used to check whether gifts are available there.',
      },
      media: {
        title: 'Your photos and videos',
        body: 'The app uses the camera, microphone and photo library only when you add something, and uploads only what you choose. We remove location data from photos and videos before anyone sees them.',
      },
      device: {
        title: 'What stays on this device',
        body: "Your drafts, unsent messages and recent searches, and a copy of what you've read lately so that it opens offline. Signing out removes all of it. A device you haven't used for 90 days has to sign in again.",
      },
      control: {
        title: 'Taking it with you, or leaving',
        body: 'In Settings you can export your data or delete your account. Deleting removes your profile, contributions, replies, messages, photos, videos and passkeys. Records of payments, and reports you made about others, stay with no link to you. Other people keep the reputation they earned.',
      },
    },
  },
};
