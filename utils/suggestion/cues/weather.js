export default {
  sun: {
    direct: `bask beautiful_day beautiful_weather blue_sky gorgeous_day gorgeous_weather
      great_weather lovely_weather nice_out nice_outside nice_weather perfect_weather sunbathe
      sunbathing sunburn sunburned sunburnt sunlit warm_day warm_weather ☀ 🌞 🌤`,
    related: `bright eclipse glorious lovely_day nice_day outdoors outside shine shining solar
      suncream sunscreen tan vitamin_d warm warmer warmth weather`,
    weak: `afternoon balcony deck fresh_air look_up outdoor patio porch spring sprinkler summer`
  },
  cloud: {
    direct: `dreary gray_skies grey_skies ☁ 🌥`,
    related: `daydream dismal drab drizzly gloom gloomy gray grey sky`,
    weak: `damp dull feel_down feel_low humid weather`
  },
  rain: {
    direct: `bucket_down chuck_it_down cloudburst deluge drizzling drizzly pour_down
      pour_with_rain pouring rain_cats_and_dogs raindrop rained rainstorm sleet torrential ☔ 🌦
      🌧 💧`,
    related: `bad_weather damp drenched flood flooding soaked soaking_wet soggy wet`,
    weak: `leak puddle storm`
  },
  "partly-cloudy": {
    direct: `mixed_bag mixed_day up_and_down ups_and_downs ⛅ 🌤 🌥 🌦`,
    related: `bittersweet changeable clear_up climate good_and_bad mixed_feeling mood_swing
      nice_weather so_so`,
    weak: `average cooler mixed ok okay`
  },
  storm: {
    direct: `cyclone hail hailstorm hurricane lightening rainstorm thundery tornado typhoon ⚡ ⛈
      🌀 🌩 🌪`,
    related: `blackout earthquake evacuate flood power_cut power_go_out power_outage wildfire`,
    weak: `bad_mood disaster turbulent worst_day`
  },
  wind: {
    direct: `blow_over kite winds windstorm windswept 🌬 🍃 💨 🪁`,
    related: `air_out blow blowing drafty draught fresh_air hurricane open_the_window tornado
      windmill window_down`,
    weak: `air fan`
  },
  fog: {
    direct: `foggy_headed pea_souper visibility 🌫`,
    related: `air_quality blur blurry daze dazed dew fuzzy pollution smoke smoky spaced_out
      zone_out`,
    weak: `gloomy groggy`
  },
  snowflake: {
    direct: `black_ice first_snow frosty ice_rink ice_skate ice_skating icicle icy ski skiing
      snowboard snowboarding snowed snowed_in snowstorm ⛷ ⛸ ❄ 🌨 🎿 🏂`,
    related: `defrost freeze freezing frozen hockey ice ice_hockey shovel skating sled sledding
      sledge sledging sleet slush snow_day snowball wintry`,
    weak: `december february january`
  },
  rainbow: {
    direct: `double_rainbow feel_hopeful lgbt lgbtq pride_month pride_parade 🌈`,
    related: `hope hopeful hopefulness look_up optimism pride silver_lining`,
    weak: `colorful colourful future hopefully hoping`
  },
  umbrella: {
    direct: `caught_in_the_rain raincoat ☂ ☔ 🌂`,
    related: `downpour drenched drizzle monsoon pouring rained raining rainy soaked wet`,
    excluded: `shelter`
  },
  "rain-boots": {
    direct: `mud puddle_jumping welly 👢 🥾`,
    related: `flood rainy slush soggy splash wet_feet wet_socks`,
    weak: `raining shoe`
  },
  heatwave: {
    direct: `100_degree 90_degree air_con air_conditioner air_conditioning aircon boiling_hot
      drought heatstroke hottest humid humidity muggy scorcher so_hot too_hot 🌡 🥵`,
    related: `ac boiling degrees desert heat hot melt melting roasting sauna stuffy sunburn
      sunburnt sweat sweating sweaty temperature`,
    weak: `fan fever 🔥`
  },
  cold: {
    direct: `below_zero brr brrr bundle_up cold_day cold_morning cold_night cold_outside
      cold_snap colder coldest freezing_cold frigid have_a_cold_day mitten nippy scarf shiver
      so_cold too_cold wrap_up_warm 🥶 🧣 🧤`,
    related: `boiler coat freeze frost frosty frozen furnace glove hat heater heating
      hot_water_bottle icy jumper radiator sweater thermals wintry`,
    weak: `blanket crisp ice snow`
  },
  sunrise: {
    direct: `first_light sun_come_up sun_go_down sun_rise sun_set sunup twilight 🌄 🌅 🌇`,
    related: `beautiful_morning early_bird fresh_start get_up_early good_morning new_beginning
      new_chapter new_start start_over turning_point up_early wake_up_early`,
    weak: `5am 6am early hopeful morning view`
  },
  moon: {
    direct: `eclipse full_moon goodnight moonlit night_night night_owl nite supermoon 🌑 🌕 🌙 🌚
      🌛 🌜 🌝`,
    related: `1am 2am 3am all_night all_nighter bedtime dream eid iftar insomnia night_shift
      nightmare nighty_night nite_nite not_sleep overnight ramadan stay_up up_late`,
    weak: `asleep dark evening late night`
  },
  stars: {
    direct: `astronomy aurora constellation galaxy make_a_wish milky_way northern_lights
      observatory planetarium stargaze starry telescope ☄ ⭐ 🌌 🌟 🌠 💫 🔭 🚀 🪐`,
    related: `alien astrology astronaut cosmic dream_come_true firefly horoscope jupiter magic
      magical mars nasa orbit planet rocket satellite saturn space spaceship spacex sparkle tarot
      universe venus ✨`,
    weak: `dream wish`
  }
};
