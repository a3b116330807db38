export default {
  balloons: {
    direct: `b_day bday birth_day birthday_celebration birthday_party happy_birthday
      hot_air_balloon quinceanera sweet_16 🎈`,
    related: `baby_shower bounce_house bouncy_castle celebrate congrats gender_reveal parade
      year_old_today`,
    weak: `anniversary decorate occasion`
  },
  gift: {
    direct: `a_present care_package freebie gift_card gifted giveaway goodie_bag hamper pressie
      prezzie send_me_a_gift stocking_stuffer unwrap wrap_present 🎀 🎁`,
    related: `baby_shower bridal_shower bring_me buy_me for_free get_me_a give_me souvenir
      spoil_me surprise surprise_me surprised_me treat_me voucher wrapped`,
    weak: `anniversary birthday christmas donate free give giving receive reward toy wrap`
  },
  party: {
    direct: `bachelor_party bachelorette birthday_celebration birthday_party congrats
      farewell_party fiesta gala great_news hen_do house_party housewarming hurrah hurray
      leaving_do partied partying retirement_party shindig stag_do surprise_party woohoo 🎉 🎊 🥳`,
    related: `baby_shower bash bridal_shower congratulate dinner_party eid festival festivities
      function gathering get_the_job get_together go_out have_fun holi mardi_gras night_out onam
      pageant parade pongal prom promoted promotion reception retirement reunion tgif yay`,
    weak: `accepted approved birthday ceremony event guest host invite launch milestone occasion`
  },
  champagne: {
    direct: `mimosa raise_a_glass toast_to wedding_anniversary 🍾 🥂`,
    related: `anniversary celebrate congrats congratulations engaged engagement gala get_the_job
      new_year new_year_eve nye promoted promotion retirement toasted year_married year_together`,
    weak: `launch milestone toast`
  },
  fireworks: {
    direct: `4th_of_july bastille_day canada_day chinese_new_year deepavali guy_fawkes
      happy_new_year hogmanay july_4 july_4th july_fourth lunar_new_year new_years nye 🎆 🎇 🧨`,
    related: `bonfire crackers light_show`,
    weak: `festival parade`
  },
  wedding: {
    direct: `best_man bridal bridal_shower bridesmaid elope get_married groomsman maid_of_honor
      maid_of_honour marriage_function marry newlywed nikah sangeet tie_the_knot
      wedding_anniversary wedding_dress wedding_reception 👰 💒 🤵`,
    related: `bachelor_party bachelorette engaged engagement fiance fiancee hen_do honeymoon
      married reception stag_do venue`,
    weak: `anniversary ceremony`
  },
  bouquet: {
    direct: `buy_flowers carnation corsage fresh_flowers vase 🌹 💐`,
    related: `lily mother_day peony rose valentine_day`,
    weak: `anniversary tulips valentine`
  },
  candle: {
    direct: `blackout candlelit chanukah diya hanukkah in_memory incense lantern lose_power
      menorah no_power power_go_out power_out tealight 🏮 🕎 🕯 🪔`,
    related: `advent anniversary_of aromatherapy by_the_fire deepavali diwali fairy_lights
      fireplace memorial outage pooja puja scented shabbat`,
    weak: `electricity fire mourning scent 🔥`
  },
  "lucky-clover": {
    direct: `fingers_crossed fortunate fortunately jackpot lottery lotto luckiest luckily raffle
      scratch_card scratch_off scratchcard scratcher serendipity st_paddy sweepstakes windfall ☘
      🍀 🤞`,
    related: `bad_luck by_chance close_call coincidence find_a_dollar find_a_penny find_it
      find_money find_my find_my_lost for_free giveaway ireland irish just_in_time miracle
      near_miss unlucky`,
    weak: `bet casino chance found free hopefully`
  },
  tulips: {
    direct: `bluebell crocus daffodil first_day_of_spring hyacinth snowdrop spring_day
      spring_weather 🌷`,
    related: `bloom blooming blossom bud cherry_blossom equinox spring_break thaw`,
    weak: `amsterdam april easter lamb warmer`
  },
  "easter-egg": {
    direct: `dye_egg easter_basket easter_bunny easter_egg_hunt good_friday hot_cross_bun 🐣 🥚`,
    related: `passover`
  },
  sunglasses: {
    direct: `eyeglasses new_glasses poolside spectacles summer_holiday summer_vacation sunbathe
      👓 🕶 😎`,
    related: `confident contact_lens eye_test optician optometrist spring_break summer sunburn
      sunburnt suncream sunscreen swagger tan`,
    weak: `august cool july june sunny vacation`
  },
  "autumn-leaf": {
    direct: `autumnal conker crunchy_leaves fall_color fall_colour fall_day fall_weather
      first_day_of_fall rake_leaves sweater_weather 🍁 🍂`,
    related: `acorn chestnut fall leaves pumpkin_spice rake thanksgiving`,
    weak: `crisp november october september`
  },
  pumpkin: {
    direct: `corn_maze haunted haunted_house hayride jack_o_lantern pumpkin_pie trick_or_treating
      🎃 👻 🦇 🧙 🧛`,
    related: `butternut carve costume ghost pumpkin_spice skeleton vampire witch`,
    weak: `harvest horror october thanksgiving`
  },
  snowman: {
    direct: `igloo sled sledding sledge sledging snow_angel snow_fort snowball snowball_fight
      toboggan ☃ ⛄ 🛷`,
    related: `first_snow snowed snowing snowy`,
    weak: `frosty`
  },
  "christmas-tree": {
    direct: `advent_calendar bauble boxing_day carol carols chrismas christmas_lights
      christmas_market decorate_the_tree eggnog elf father_christmas mince_pie mistletoe nativity
      ornament put_up_the_tree reindeer santa stockings tinsel wreath 🎄 🎅 🤶`,
    related: `decorations gingerbread holiday_season holidays mulled_wine nutcracker secret_santa`,
    weak: `december`
  }
};
