contributions:
  - type: question
    author: omar
    age: 196d
    title: Why is my radiator hot at the top and cold at the bottom?
    body: Only the one in the back room. Bleeding it gave water straight away.
    tags: [heating]
    helpful: 3
    replies:
      - author: tomas
        isAccepted: true
        helpful: 11
        body:
          Cold at the top is air; cold at the bottom is sludge. Close both valves, take it outside
          and run a hose through it until the water is clear. Then add inhibitor so it stays that
          way.
  - type: question
    author: hannah
    age: 192d
    title: Is it cheaper to leave the heating on low all day?
    tags: [heating, budgeting]
    helpful: 5
    replies:
      - author: tomas
        isAccepted: true
        helpful: 12
        body: With a gas boiler and an empty house, no. A warmer house loses more heat. Read the
          meter over two similar weeks, one each way, and you will have the answer for your own
          home.
  - type: question
    author: priya
    age: 188d
    title: 'Black mould behind the wardrobe: insulation or ventilation?'
    body: North-facing outside wall. It comes back a month after I clean it.
    tags: [retrofit]
    helpful: 4
    replies:
      - author: tomas
        isAccepted: true
        helpful: 10
        body: Both, but start with the free one. Pull the wardrobe ten centimetres off the wall
          so warm air reaches it, and keep a humidity meter in the room. If it stays above 60%,
          look at the bathroom fan next.
      - author: joon
        helpful: 6
        body: I cut vents in the plinth and the top of ours. It has been dry for two winters.
  - type: question
    author: grace
    age: 140d
    title: Are solar panels any use on an east-west roof?
    tags: [solar]
    community: Home Energy
    helpful: 4
    replies:
      - author: maya
        isAccepted: true
        helpful: 11
        body: Yes. Each panel makes roughly a fifth less than it would facing south, but you can
          fill both sides, and the power comes at breakfast and dinner when you are home to use
          it.
  - type: question
    author: marco
    age: 121d
    title: One chimney shades two panels. Does that spoil the rest?
    tags: [solar]
    helpful: 2
    replies:
      - author: maya
        isAccepted: true
        helpful: 10
        body: Less than it used to. Bypass diodes let the string work around shaded panels. Ask
          the installer to model the year with and without optimisers before you pay for them.
      - author: tomas
        helpful: 5
        body: If the chimney is unused, price its removal while the scaffolding is up.
  - type: question
    author: ruth
    age: 96d
    title: How do I fix a dining chair that wobbles at every joint?
    body: It was my mother's, so I would rather not put screws in it.
    tags: [woodworking, repair]
    helpful: 3
    replies:
      - author: joon
        isAccepted: true
        helpful: 10
        body: No screws needed. Label each part, tap it apart, and scrape every joint back to bare
          wood, because new glue will not hold on old glue. Clamp it overnight on a flat floor.
  - type: question
    author: kwame
    age: 63d
    title: My query was fast with 1,000 rows and crawls with 200,000. Where do I look?
    tags: [programming, postgres]
    community: First Job in Tech
    helpful: 4
    replies:
      - author: lena
        isAccepted: true
        helpful: 8
        body: Put EXPLAIN ANALYZE in front of it and look for a Seq Scan that throws most of its
          rows away. The column in that filter is the one that needs an index.
  - type: question
    author: yuki
    age: 41d
    title: A client is 45 days late. What do I send next?
    tags: [freelancing]
    community: Working for Yourself
    helpful: 5
    replies:
      - author: hannah
        isAccepted: true
        helpful: 9
        body: Phone their accounts team rather than writing to your contact. Ask whether the invoice
          is approved and which payment run it is in. Half of mine turn out to be missing an order
          number.
  - type: question
    author: lena
    age: 27d
    title: Why does my front door stick only in winter?
    tags: [woodworking, repair]
    helpful: 2
    replies:
      - author: joon
        isAccepted: true
        helpful: 9
        body: The top and bottom edges are probably unpainted, so the wood takes up damp. Tighten
          the top hinge now, and seal both edges in a dry spell. If you plane it today, it will
          rattle in July.
  - type: question
    author: ruth
    age: 4d
    title: How do you keep track of eleven different tablets?
    body: Three of them changed this month and I am frightened of getting it wrong.
    tags: [caregiving]
    community: Carers' Kitchen Table
    replies:
      - author: priya
        body: Ask the pharmacist for a medicines review and a printed chart. We keep ours on the
          fridge and take a photo of it to every appointment.
  - type: question
    author: marco
    age: 30h
    title: Can I compost forty kilos of coffee grounds a month?
    body: The café next door offered me theirs. I have two bays and plenty of cardboard.
    tags: [compost, gardening]
    community: Small Plots
    helpful: 1
  - type: question
    author: hannah
    age: 9h
    title: Has anyone insulated a suspended floor from underneath?
    body: There is about half a metre of crawl space. I would love not to lift the boards.
    tags: [retrofit]
    community: Home Energy
    helpful: 2
  - type: question
    author: priya
    age: 2h
    title: Is a heat pump worth it in a 1930s house?
    body: Solid brick walls, original radiators, and three quotes that all disagree. What should
      I check first?
    tags: [retrofit, heating]
    community: Home Energy
    helpful: 8
    savedBy: [ana, tomas]
    replies:
      - author: tomas
        isAccepted: true
        helpful: 9
        body: Set your boiler to 50 °C for one cold week. If every room stays warm, your radiators
          are big enough.
      - author: joon
        helpful: 4
        body: Do the loft first. It took a whole size off ours.
      - author: maya
        helpful: 2
        body:
          Ask each of them for a room-by-room heat loss figure. @tomas_k has a guide for checking
          it against your bills.
