export default {
  coffee: {
    direct: `barista cofee coffe cold_brew cortado costa cup_of_coffee cup_of_joe decaf frappe
      frappuccino french_press hot_chocolate hot_cocoa iced_coffee keurig macchiato mocha
      morning_coffee need_coffee nespresso pumpkin_spice starbucks tim_hortons ☕`,
    related: `brew cocoa cup cuppa dunkin mug`,
    weak: `brunch`
  },
  tea: {
    direct: `chamomile cream_tea cup_of_tea earl_grey high_tea kettle matcha oolong rooibos
      teacup tearoom 🍵 🫖`,
    related: `boba brew bubble_tea peppermint scone`
  },
  juice: {
    direct: `boba bubble_tea coconut_water coke cola dr_pepper drink_water energy_drink gatorade
      glass_of_water have_a_cold_drink have_a_cold_glass hydrate hydrated kombucha lassi
      mountain_dew pepsi protein_shake red_bull root_beer slurpee slushie sprite 🥛 🥤 🧃 🧋`,
    related: `beverage drink iced lime milk shake sip straw thirsty`,
    weak: `glass lemon orange refreshing water`
  },
  wine: {
    direct: `bottle_of_red cabernet chardonnay glass_of_red malbec mulled_wine pinot riesling
      rioja sangria sauvignon shiraz vineyard 🍷`,
    related: `book_club charcuterie cheese cheese_board drinks girls_night tipsy`,
    weak: `alcohol bottle drunk hangover hungover`,
    excluded: `rose`
  },
  beer: {
    direct: `a_cold_beer a_cold_one beer_garden brewpub budweiser guinness have_a_cold_beer
      have_a_cold_one heineken homebrew oktoberfest pilsner pub_crawl pub_quiz six_pack taproom
      wetherspoons 🍺 🍻`,
    related: `alcohol bar booze darts drinking drinks drunk go_for_a_drink hangover happy_hour
      have_a_drink hungover lads tavern trivia_night`,
    weak: `tipsy trivia`
  },
  cocktail: {
    direct: `aperol bartender bloody_mary bourbon brandy daiquiri gin girls_night go_for_a_drink
      have_a_drink liquor mojito negroni nightcap old_fashioned pina_colada rum scotch speakeasy
      spritz tequila tonic vodka whiskey whisky 🍸 🍹 🥃`,
    related: `bachelorette booze clubbing drinking drunk go_out_for_drink hangover hen_do
      hungover mimosa nightclub sangria stag_do tipsy wasted`,
    weak: `club shots sober`
  },
  cake: {
    direct: `b_day baked bday birth_day birth_day_party birthday_celebration birthday_party
      birthdays blow_out_the_candle brithday cheesecake red_velvet slice_of_cake tiramisu turn_18
      turn_21 turn_30 turn_40 turn_50 year_older 🍰 🎂 🥧`,
    related: `bake bakery banana_bread brownie cobbler crumble custard frosting halwa kheer
      pavlova payasam pie pudding sweet_dish tart trifle year_old_today`,
    weak: `anniversary sweet`
  },
  cupcake: {
    direct: `bake_off macaron 🧁`,
    related: `bake baked bakery brownie dessert scone sprinkles sweet_treat sweets treat`,
    weak: `sugar sweet`
  },
  "ice-cream": {
    direct: `banana_split baskin_robbins ben_and_jerry coldstone dairy_queen falooda froyo
      frozen_yoghurt haagen_dazs ice_creams ice_lolly kulfi mcflurry popsicle shaved_ice snow_cone
      sundae 🍦 🍧 🍨`,
    related: `custard dessert lolly milkshake scoop vanilla`,
    weak: `treat`
  },
  cookie: {
    direct: `biscotti cookie_dough digestives gingerbread hobnob oreo shortbread snickerdoodle 🍪`,
    related: `bake baked brownie cheetos chips cracker crisps doritos favorite_snack flapjack
      granola_bar munchies nibble popcorn pringles snacking treat`,
    weak: `nuts pretzel`
  },
  chocolate: {
    direct: `brownie cadbury caramel choccy fudge gummy hershey jelly_bean kit_kat kitkat
      lollipop m_and_m m_and_ms nutella reeses skittles snickers sweet_tooth toffee truffle twix
      🍫 🍬 🍭`,
    related: `dessert gulab_jamun hot_chocolate jalebi laddu marshmallow sugar treat`,
    weak: `craving indulge snack`
  },
  doughnut: {
    direct: `beignet churro cronut dunkin dunkin_donut krispy_kreme 🍩`,
    related: `cinnamon_bun cinnamon_roll fritter glazed`
  },
  croissant: {
    direct: `cinnamon_bun cinnamon_roll danish eclair pain_au_chocolat 🥐`,
    related: `brioche greggs sausage_roll scone`,
    weak: `brunch france french paris`
  },
  pancakes: {
    direct: `crepe french_toast ihop shrove_tuesday waffle waffle_house 🥞 🧇`,
    related: `breakfast_in_bed crumpet dosa make_breakfast syrup`
  },
  apple: {
    direct: `apple_pie 🍊 🍌 🍍 🍎 🍏 🍐 🍑 🥭`,
    related: `an_orange apricot banana cantaloupe clementine coconut farmer_market fig grape
      grapefruit guava jackfruit kiwi lemon lychee mango melon nectarine oranges papaya peach pear
      pineapple plum pomegranate tangerine watermelon`,
    weak: `cider healthy orange ripe`
  },
  strawberry: {
    direct: `blackberry blueberry cherry raspberry 🍇 🍉 🍒 🍓 🫐`,
    related: `acai cranberry forage grape jam mango melon peach watermelon`,
    weak: `ripe smoothie yoghurt yogurt`
  }
};
