communities:
  - name: Home Energy
    owner: priya
    category: cause
    visibility: public
    banner: village-dusk.jpg
    description: Warmer homes and smaller bills, from people who have done the work.
    tags: [retrofit, heating, solar]
    rules:
      - Share numbers when you have them, and say how you measured.
      - Say so if you sell what you recommend.
      - Leave gas and mains wiring to qualified people.
    moderators: [joon]
    members: [tomas, maya, omar, ana, hannah, lena, grace]
  - name: Repair Café
    owner: joon
    category: interest
    visibility: public
    banner: bicycle.jpg
    description: Bring the broken thing. Someone here has opened one before.
    tags: [repair, woodworking, cycling]
    rules:
      - Give the make and model.
      - Come back and tell us what worked.
    members: [diego, tomas, kwame, marco, omar]
  - name: Small Plots
    owner: grace
    category: interest
    visibility: public
    banner: beds.jpg
    description: Food from allotments, back yards and windowsills.
    tags: [gardening, compost]
    members: [priya, marco, ruth, yuki]
  - name: First Job in Tech
    owner: lena
    category: goal
    visibility: public
    description: Code reviews, practice interviews and honest advice for people changing careers.
    tags: [programming, careers, design]
    rules: [No question is too basic., Show what you tried.]
    members: [kwame, yuki, sam]
  - name: Working for Yourself
    owner: hannah
    category: profession
    visibility: public
    description: Pricing, paperwork and getting paid on time.
    tags: [freelancing, budgeting, small business]
    members: [yuki, marco, diego, maya, joon]
  - name: Carers' Kitchen Table
    owner: priya
    category: cause
    visibility: private
    description: A quiet place for people who look after someone at home.
    tags: [caregiving]
    rules:
      - What is said here stays here.
      - Ask before you give advice.
    members: [ruth, grace]
    applicants: [kwame, hannah]
