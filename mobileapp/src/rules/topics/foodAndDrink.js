const EATING = `eat, eats, eating, eatting, ate, meal*, food*, dinner*, diner, supper*, snack*,
  snak*, lunch*, hungry, hunger, crav*, carbs, sugar, dessert*, pizza*, takeaway*, takeout,
  fridge, graz*, kebab*, burger*, fries, chips, crisps, ramen, noodles, pasta, curry, cereal,
  toast, cheese, ice cream, biscuit*, cookie*, sweets, candy, nibbl*, kitchen`;

export default {
  "late-eating": {
    words: `munchies, full stomach, midnight feast*`,
    pair: [
      EATING,
      `late, later, latest, night*, nite, midnight, bed, bedtime, before sleep*, evening*, 9pm,
        10pm, 11pm, 12am, 1am, 2am, 3am, at 9, at 10, at 11, at 21, at 22, at 23, i sleep,
        lying down`,
    ],
    hints: `dinner*, supper*, snack*, stop eating, last meal, reflux, heartburn`,
  },
  "time-restricted-eating": {
    words: `fasting, fasted, fasts, to fast, i fast, hours fast, intermit*, omad, tre,
      time restricted, eating window*, feeding window*, food window*, hours window,
      one meal a day, 16 8, 18 6, 14 10, 20 4, only eat* between, eat* only between, eat* within,
      doing if, try if, trying if, 12 to 8, noon to 8, two meals a day`,
    hints: `window, skip*`,
  },
  "meal-timing": {
    words: `meal*, breakfast*, brekfast*, breakfest*, brekkie, brekky, brunch*, lunch, lunches,
      eating jet*, eating time*, eating schedule*, eating pattern*`,
    pair: [
      EATING,
      `when, time, times, timing, regular*, irregular*, random*, skip*, forget*, whenever`,
    ],
    hints: EATING,
  },
  weight: {
    words: `weight*, wieght, weigth, weigh, overweight, obes*, bmi, fat, fatter, fattening,
      belly, waist*, chubby, slim*, kilo*, kg, kgs, pounds, lb, lbs, calor*, kcal, diet*,
      metabol*, a stone, flab*, dad bod, love handles, muffin top, piling on, skinny, thinner`,
    hints: `appetite, hungry, hunger, hungrier, crav*, heavier, scales, gain*, jeans, trousers,
      clothes, put* on, gut`,
  },
  caffeine: {
    words: `caff*, cafe*, cafi*, coffe*, cofe*, coffie, decaf*, espresso*, expresso*, latte,
      lattes, cappuc*, capuc*, americano*, flat white*, mocha*, cold brew*, cuppa*, tea, teas,
      matcha, chai, yerba, cola*, coke*, pepsi, soda*, energy drink*, red bull*, redbull*,
      monster*, pre workout, preworkout, stimulant*, starbucks, nespresso, mountain dew,
      dr pepper, guarana`,
    hints: `cup, cups, mug*, brew*, chocolate, jitter*`,
  },
  alcohol: {
    words: `alco*, alch*, alkoh*, booz*, beer*, wine*, vino, pint*, lager*, cider*, whisk*,
      bourbon, scotch, vodka*, gin, rum, tequila*, cocktail*, prosecco, champagne, liquor,
      spirits, nightcap*, night cap, drunk, tipsy, hammered, hangover*, hungover, hung over,
      sober*, dry january, few drinks, couple of drinks, two drinks, a drink, glass of red, ipa,
      ipas, ale, ales, stout, guinness, merlot, margarita*, martini*, brandy, seltzer*, bevv*,
      tipple*, teetotal*, plastered`,
    hints: `drink*, drank, pub, bar, party*, parties, night out, shots`,
  },
};
