contributions:
  - type: guide
    author: tomas
    age: 160d
    title: Balance your radiators in an afternoon
    coinPrice: 25
    preview: One room roasts while another never warms up. Two clip-on thermometers and a small
      spanner will even them out.
    tags: [heating]
    buyers: [priya, omar, hannah, grace, lena, marco, kwame, ruth, yuki, diego, joon]
    helpful: 9
    steps:
      - body: Bleed every radiator, then let the system go **completely cold**.
      - body: Open both valves on each radiator, start the heating, and write down the order in
          which they warm up.
      - body: On the fastest one, close the lockshield valve and reopen it a *quarter turn*.
      - body: Adjust it until the return pipe is about 12 °C cooler than the flow, then move down
          your list.
  - type: guide
    author: marco
    age: 38d
    title: A sourdough starter in seven days
    body: You need a jar, scales, wholemeal flour and somewhere warm.
    tags: [baking]
    helpful: 9
    savedBy: [ana]
    stepImages:
      3: loaf.jpg
    steps:
      - body: Stir **50 g flour** into **50 g lukewarm water**. Cover the jar loosely.
      - body: Each day, keep one spoonful and feed it the same again.
      - body: Around day three it will go quiet. It is *not dead*, so keep feeding it.
      - body: Bake when it doubles within six hours, two days running.
  - type: guide
    author: tomas
    age: 12d
    title: Bleeding a radiator
    body: If the top is cooler than the bottom, there is air inside. This takes five minutes.
    tags: [heating, repair]
    helpful: 12
    savedBy: [ana, priya]
    stepImages:
      1: radiator.jpg
    steps:
      - body: 'Turn the heating off and let it cool. Find:


          - a radiator key

          - an old towel'
      - body:
          Hold the towel under the small valve at the top corner and turn the key **half a turn**
          anticlockwise.
      - body: When the hiss becomes a steady dribble, close the valve. *Finger tight* is enough.
      - body: Check the boiler's pressure gauge, and top it up as its manual describes if it has
          dropped below 1 bar.
  - type: text
    author: tomas
    age: 7d
    title: 'Case notes: the bungalow with three thermostats'
    tier: Workshop Circle
    preview: A new heat pump, a doubled bill, and a fix that needed no parts at all.
    body: Each thermostat closed its own zone, so the pump spent the day starting and stopping
      against one small loop. We opened every zone, lowered the weather curve two steps, and left
      it alone. Daily use fell from 41 to 24 kilowatt-hours in the same weather.
    tags: [heating, retrofit]
  - type: text
    author: maya
    age: 10d
    title: The e-mail I send to every solar installer
    coinPrice: 8
    preview: Five questions that make three different quotes comparable, ready to copy.
    body: '1. What is the total price per watt, with scaffolding?

      2. Which shading did you model?

      3. Who backs the workmanship warranty if you stop trading?

      4. Who applies to the grid operator?

      5. May I speak to a customer from three years ago?'
    tags: [solar]
    buyers: [tomas, priya, omar, grace, ana]
    helpful: 3
  - type: guide
    author: tomas
    age: 3h
    title: Size a heat pump from your gas bills
    coinPrice: 5
    preview: Most quotes oversize by a third. With last winter's bills and twenty minutes, you
      can check yours.
    tags: [retrofit, heating]
    buyers: [priya, omar, hannah, lena, grace, joon]
    helpful: 5
    steps:
      - body: Add up twelve months of gas, in **kilowatt-hours**.
      - body: Take away hot water and cooking. Twelve times your July figure is close enough.
      - body: Multiply by 0.85 for a condensing boiler, or by 0.7 for an older one.
      - body: Divide by 2,200. In a mild climate, that is roughly your heat loss in kilowatts on
          a cold day.
      - body: If a quote is more than a quarter above it, ask to see the *room-by-room* survey.
