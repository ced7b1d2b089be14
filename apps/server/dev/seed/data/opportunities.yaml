opportunities:
  - author: omar
    age: 150d
    kind: need
    title: Boiler room audit
    messages:
      - { author: tomas, body: Every valve has a tag now. The diagram is on the door. }
      - { author: omar, body: The committee is delighted. Thank you. }
      - { author: tomas, body: A pleasure. Call me if the pressure drops again. }
    body: Nobody on the committee knows what half of the valves do. We would like them labelled
      and explained.
    skills: [heating]
    outcome: completed
    responses:
      - author: tomas
        body: I can do a Thursday evening and will bring tags.
  - author: priya
    age: 33d
    kind: need
    title: Measure up a house for a heat loss survey
    messages:
      - { author: priya, body: Any time after ten suits me. The side gate is open. }
    body: Seven rooms and a lot of bay windows. Good practice for a trainee.
    skills: [surveying, retrofit]
    outcome: completed
    responses:
      - author: ana
        body: I need exactly this for my portfolio. I have a laser measure.
  - author: joon
    age: 6d
    kind: need
    title: Teach a radiator session at the repair café
    body: One hour, about fifteen people, and a spare radiator to practise on.
    skills: [heating, teaching]
    outcome: in_progress
    messages:
      - { author: joon, body: 'Do you need anything besides the radiator?' }
      - { author: tomas, body: A bucket and some old towels. }
    responses:
      - author: tomas
        body: Happy to. I have a cut-away valve that explains it better than I do.
  - author: lena
    age: 4d
    kind: offer
    title: Practice interviews for career changers
    body: Forty-five minutes and written feedback. I have two evenings free each month.
    skills: [programming, careers]
    responses:
      - author: kwame
        body: Yes, please. I have never had a technical interview.
  - author: hannah
    age: 2d
    kind: offer
    title: I will check your grant budget
    body: For small charities. Send it a week before the deadline and I will find what the funder
      would query.
    skills: [grants, budgeting]
  - author: omar
    age: 22h
    duration: 15d
    kind: need
    title: Survey our village hall for heat loss
    body: One Saturday morning. We have the ladder; you bring the thermal camera.
    skills: [retrofit, surveying]
    responses:
      - author: tomas
        body: I can come a week on Saturday and will leave you a written list of fixes.
      - author: ana
        body: I am training as an assessor and live nearby.
