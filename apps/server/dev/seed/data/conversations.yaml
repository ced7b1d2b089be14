threads:
  - age: 50m
    members: [priya, tomas]
    messages:
      - author: priya
        body: Thank you for the answer. Could you look at the house before we sign anything?
      - author: tomas
        body: Of course. Could you run the heating overnight before I come?
      - author: tomas
        body: The camera needs a 10° difference.
      - author: priya
        body: Will do. Is 8:30 all right?
  - age: 27h
    members: [ana, tomas]
    messages:
      - author: ana
        body: Is the bright line under the roof missing insulation?
        image: thermal.jpg
      - author: tomas
        body: Well spotted. It usually stops short of the eaves. Leave an air gap when you top it
          up.
  - age: 3d
    name: Workshop crew
    members: [joon, tomas, priya, ana]
    messages:
      - author: joon
        body: The hall is booked for the second Saturday. Who can bring what?
      - author: priya
        body: Draught strip samples and the big flask.
      - author: ana
        body: I can do the sign-in table.
  - age: 6h
    members: [marco, tomas]
    messages:
      - author: marco
        body: Hello Tomas. Could the heat from our bakery ovens warm the flat upstairs?
  - age: 8h
    members: [hannah, ana]
    messages:
      - author: hannah
        body: Do you still need houses to practise on? Mine is cold and full of surprises.
liveSessions:
  - title: Your boiler questions, answered
    host: tomas
    age: 18d
    messages:
      - author: tomas
        body: Welcome. Tell me what your boiler is doing and I will tell you whether to worry.
      - author: omar
        body: Ours loses pressure every fortnight.
      - author: tomas
        body:
          Tie a bag over the copper pipe outside. If it collects water, have the expansion vessel
          checked.
      - author: priya
        body: That was exactly our problem last year.
    gifts:
      priya: coffee
      omar: bouquet
      ana: coffee
      hannah: trophy
  - title: Ask me about solar quotes
    host: maya
    age: 4h
    startsAfter: 9h
  - title: Getting an old house ready for a heat pump
    host: tomas
    age: 1d
    startsAfter: 5d
