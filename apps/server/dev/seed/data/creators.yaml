creators:
  - key: tomas
    approvedAge: 168d
    payoutAges: [75d]
    tiers:
      - name: Workshop Circle
        monthlyCoins: 20
        perks: Case notes from real jobs every month.
        members:
          priya: 155d
          omar: 150d
          hannah: 128d
          lena: 100d
          grace: 92d
          marco: 62d
          kwame: 33d
          ana: 5d
      - name: Second Opinion
        monthlyCoins: 60
        perks: Everything in Workshop Circle, and I read one quote for you each month.
        members:
          joon: 122d
          yuki: 64d
          ruth: 31d
  - key: maya
    approvedAge: 90d
    tiers:
      - name: Sunny Side
        monthlyCoins: 10
        perks: My notes on new panels and tariffs.
        members:
          tomas: 35d
          grace: 20d
