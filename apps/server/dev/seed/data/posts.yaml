contributions:
  - type: text
    author: maya
    age: 130d
    title: Three lines to find in any solar quote
    body: Price per watt, the yearly estimate in kilowatt-hours, and who honours the warranty
      if the installer closes. If one is missing, ask for it in writing before you compare totals.
    tags: [solar, budgeting]
    helpful: 12
  - type: text
    author: maya
    age: 110d
    body: Before you buy a battery, move the dishwasher and washing machine to midday for a month.
      One client cut her evening use by a third and bought a smaller one.
    tags: [solar]
    helpful: 10
  - type: text
    author: kwame
    age: 74d
    title: I stopped asking whether there are any questions
    body: Now I say "ask me two questions" and wait. The first is usually small. The second is
      the thing half the class did not understand.
    tags: [teaching]
    helpful: 9
  - type: text
    author: ana
    age: 52d
    title: What I missed on my first ten surveys
    body: The loft hatch, nearly every time. A bare board in a well-insulated ceiling leaks heat
      all winter, and an offcut of insulation with a strip of seal fixes it in twenty minutes.
    tags: [retrofit, surveying]
    helpful: 10
  - type: text
    author: hannah
    age: 35d
    body: Open a second account and move a fixed share of every payment into it on the day it
      arrives. The tax bill is much less frightening when the money was never in your spending
      account.
    tags: [freelancing, budgeting]
    community: Working for Yourself
    helpful: 8
  - type: text
    author: yuki
    age: 22d
    title: Put the label above the box
    body: Placeholder text disappears at the moment people need it. We moved the labels out of
      the fields on a clinic booking form, and the receptionist noticed the difference before
      we told her.
    tags: [design, accessibility]
    helpful: 7
  - type: text
    author: ruth
    age: 16d
    body: If a child says they hate reading, ask what they last watched three times. In thirty-one
      years at the desk, that question found the right book more often than any reading list.
    tags: [reading, teaching]
    helpful: 11
    replies:
      - author: kwame
        helpful: 2
        body: Tried this on Monday. We now have a waiting list for a book about shipwrecks.
  - type: text
    author: priya
    age: 11d
    body: Dad had a good day today. I started writing those down too, not only the bad ones, and
      the notebook is much easier to open now.
    tags: [caregiving]
    community: Carers' Kitchen Table
  - type: text
    author: lena
    age: 8d
    title: One finished project beats five tutorials
    body: When I review a junior application I open one repository and try to run it. A README
      that works and three honest tests put you ahead of most of the pile.
    tags: [careers, programming]
    community: First Job in Tech
    helpful: 8
  - type: text
    author: sam
    age: 6d
    body: When an answer solves your problem, accept it. It thanks the person who wrote it and
      saves the next reader from trying the other four.
    tags: [writing]
    helpful: 5
  - type: text
    author: tomas
    age: 3d
    audience: followers
    body: Frost is forecast all week. If your boiler stops and gurgles, check the white plastic
      pipe outside before you call anyone. Warm water over it, never boiling, usually gets you
      going again.
    tags: [heating]
  - type: text
    author: lena
    age: 2d
    body: My cousin fits windows and has slots free this month. Message me for his number and
      mention my name for a discount.
    community: Home Energy
    reports:
      - reporter: grace
        reason: spam
        details: This is an advert rather than advice.
  - type: text
    author: diego
    age: 20h
    body: A click once per pedal stroke is rarely the bottom bracket. Take the pedals off, grease
      the threads and put them back. Remember that the left one unscrews clockwise.
    tags: [cycling, repair]
    helpful: 6
  - type: media
    author: grace
    age: 19d
    body: Four beds, no digging. Cardboard on the grass, fifteen centimetres of compost on top,
      and we planted the same afternoon.
    tags: [gardening, compost]
    community: Small Plots
    helpful: 9
    files:
      - name: beds.jpg
        altText: Four wooden raised beds of lettuce and chard in front of a fence
  - type: media
    author: ruth
    age: 13d
    body: The swap shelves at the village hall. Borrowing doubled when we left gaps, because nobody
      likes to take a book from a full shelf.
    tags: [reading, volunteering]
    helpful: 6
    files:
      - name: shelves.jpg
        altText: Three shelves of colourful books with potted plants in the gaps
  - type: media
    author: diego
    age: 5d
    body:
      'Rescued from a skip. It needed a chain, two cables and an afternoon. Look at the chainring
      teeth first: if they are still even, the bike is usually worth saving.'
    tags: [cycling, repair]
    community: Repair Café
    helpful: 7
    files:
      - name: bicycle.mp4
        poster: bicycle.jpg
        altText: A slow zoom toward the chain of a teal road bike
  - type: media
    author: marco
    age: 26h
    body: Same recipe as last week, one more hour of rising. In a cold kitchen, watch the dough
      and ignore the clock.
    tags: [baking]
    helpful: 8
    savedBy: [ana]
    files:
      - name: loaf.jpg
        altText: A round sourdough loaf on a wooden board
      - name: crumb.jpg
        altText: The loaf cut in half, with an even, open crumb
  - type: media
    author: tomas
    age: 14h
    body: The owners wanted new windows. The camera says the brightest spot in the house is the
      gap under the front door, and a brush strip costs less than lunch.
    tags: [retrofit, surveying]
    helpful: 10
    files:
      - name: thermal.jpg
        altText: A thermal image of a house, brightest under the front door
  - type: media
    author: maya
    age: 5h
    body: Ten panels, finished before lunch. We kept them clear of the chimney shadow rather than
      squeezing in two more.
    tags: [solar]
    community: Home Energy
    helpful: 6
    files:
      - name: solar-roof.jpg
        altText: Ten solar panels on a red tiled roof
      - name: village-dusk.jpg
        altText: Three houses with solar panels at sunset
  - type: poll
    author: lena
    age: 24d
    duration: 7d
    title: What helped most in getting your first tech job?
    pollOptions: [A project I could show, Someone who referred me, A course or certificate]
    votes:
      - [kwame, yuki, maya, sam, ana]
      - [hannah, omar, diego]
      - [marco]
    tags: [careers]
    community: First Job in Tech
    helpful: 3
  - type: poll
    author: grace
    age: 2d
    duration: 9d
    title: Which crop should I write up for beginners?
    pollOptions: [Potatoes in bags, Salad all year, Tomatoes outdoors, Garlic]
    votes:
      - [omar]
      - [priya, ruth, yuki]
      - [marco, lena]
      - []
    tags: [gardening]
    helpful: 2
  - type: poll
    author: joon
    age: 4h
    duration: 3d
    title: Which workshop should we run next?
    pollOptions: [Draught-proofing, Reading a smart meter, Balancing radiators]
    votes:
      - [priya, omar, hannah, grace, ruth, marco, tomas]
      - [maya, lena, kwame, yuki]
      - [diego, sam]
    tags: [retrofit]
    community: Home Energy
    helpful: 6
  - type: resource
    author: maya
    age: 58d
    title: Check an installer's estimate for free
    url: https://re.jrc.ec.europa.eu/pvg_tools/en/
    body: Drop a pin on your roof, enter its slope and direction, and compare the yearly figure
      with the one in your quote.
    tags: [solar]
    helpful: 9
    savedBy: [tomas, priya]
  - type: resource
    author: lena
    age: 31d
    title: How to read a query plan
    url: https://www.postgresql.org/docs/current/using-explain.html
    body: The one page I send to everyone with a slow query. Read it with a database open beside
      you.
    tags: [postgres, programming]
    helpful: 6
  - type: resource
    author: yuki
    age: 34h
    title: Accessibility checks anyone can do
    url: https://www.w3.org/WAI/test-evaluate/preliminary/
    body: No special tools needed. Start with the keyboard check, because it finds the problems
      that stop people completely.
    tags: [accessibility, design]
    helpful: 5
  - type: challenge
    author: joon
    age: 45d
    duration: 14d
    title: Mend one thing you were going to replace
    body: Anything counts. Tell us what was wrong, what you did and what it cost.
    tags: [repair]
    community: Repair Café
    helpful: 7
    replies:
      - author: marco
        isEntry: true
        helpful: 6
        body: The bakery mixer. One worn nylon gear, twelve for the part, against six hundred for
          a new machine.
      - author: kwame
        isEntry: true
        helpful: 3
        body: A rucksack zip. The slider had spread, and a gentle squeeze with pliers closed it.
  - type: challenge
    author: priya
    age: 3d
    duration: 12d
    title: Find your always-on watts
    body: Read your meter last thing at night and first thing in the morning. Then switch things
      off until the number drops, and tell us what the culprit was.
    tags: [retrofit, budgeting]
    community: Home Energy
    helpful: 7
    replies:
      - author: lena
        isEntry: true
        helpful: 4
        body: From 180 watts to 95. An old computer under the desk was backing up nothing to nowhere.
      - author: omar
        isEntry: true
        helpful: 7
        body: The hall's tea urn has been keeping itself hot since about 2019. It has a timer now.
      - author: maya
        helpful: 1
        body: Leave the fridge on, everyone.
