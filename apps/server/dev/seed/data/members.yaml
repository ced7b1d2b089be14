# Every person is fictional. A member signs in as KEY@example.com.
members:
  - key: ana
    name: Ana Ribeiro
    handle: ana_ribeiro
    role: Member with reputation 40
    bio: Training as a home energy assessor. I ask a lot of questions.
    tags: [retrofit, surveying, baking, cycling]
    follows: [tomas, priya, maya, joon, omar, lena, grace, diego]
    coinPack: coins_100
  - key: tomas
    name: Tomas Keller
    handle: tomas_k
    role: Creator with six months of Earnings
    avatar: avatar-tomas.jpg
    bio: Heating engineer. I help old houses stay warm.
    tags: [retrofit, heating, solar]
    follows: [priya, maya, joon, omar, ana, lena, diego]
  - key: priya
    name: Priya Nair
    handle: priya_n
    role: Community owner
    avatar: avatar-priya.jpg
    bio: Renovating a 1930s semi one weekend at a time.
    tags: [retrofit, gardening, caregiving]
    follows: [tomas, maya, joon, grace, ruth, ana]
  - key: maya
    name: Maya Okafor
    handle: maya_o
    role: Live host
    avatar: avatar-maya.jpg
    bio: Solar designer. I read quotes so you don't have to.
    tags: [solar, budgeting, retrofit]
    follows: [tomas, priya, lena, hannah]
  - key: omar
    name: Omar Haddad
    handle: omar_h
    role: Opportunity poster
    avatar: avatar-omar.jpg
    bio: I look after a village hall and its very old boiler.
    tags: [volunteering, retrofit, grants]
    follows: [tomas, maya, priya, hannah, ana]
  - key: joon
    name: Joon Park
    handle: joon_p
    role: Creator under review
    avatar: avatar-joon.jpg
    bio: Carpenter. Repair café every second Saturday.
    tags: [woodworking, repair, retrofit]
    follows: [tomas, priya, diego, maya]
  - key: sam
    name: Sam Whitlock
    handle: sam_w
    role: Staff
    isStaff: true
    bio: Trust and safety at Goodturn.
    tags: [volunteering, writing]
    follows: [priya, ruth, tomas]
  - key: lena
    name: Lena Fischer
    handle: lena_f
    avatar: avatar-lena.jpg
    bio: Backend developer. Happy to review your first pull request.
    tags: [programming, postgres, careers]
    follows: [tomas, kwame, maya, yuki]
  - key: grace
    name: Grace Mbeki
    handle: grace_grows
    bio: Twenty years on the same allotment and still surprised.
    tags: [gardening, compost]
    follows: [priya, marco, tomas]
  - key: diego
    name: Diego Salas
    handle: diego_bici
    bio: Bike mechanic. Most noises are cheap to fix.
    tags: [cycling, repair]
    follows: [joon, tomas, maya]
  - key: hannah
    name: Hannah Lindqvist
    handle: hannah_l
    bio: Bookkeeper for charities and one-person businesses.
    tags: [budgeting, freelancing, grants]
    follows: [omar, maya, yuki, tomas]
  - key: kwame
    name: Kwame Boateng
    handle: kwame_b
    bio: Maths teacher learning to code after the marking is done.
    tags: [teaching, programming]
    follows: [lena, ruth, tomas]
  - key: yuki
    name: Yuki Tanabe
    handle: yuki_t
    bio: Designer. I make forms that people can finish.
    tags: [design, accessibility, freelancing]
    follows: [lena, hannah, maya]
  - key: marco
    name: Marco Bellini
    handle: marco_bakes
    bio: Up at four so the bread is ready at seven.
    tags: [baking, small business]
    follows: [grace, hannah, tomas]
  - key: ruth
    name: Ruth Adler
    handle: ruth_a
    bio: Retired librarian. Looking after my husband and a little free library.
    tags: [caregiving, reading, volunteering]
    follows: [priya, kwame, grace]
