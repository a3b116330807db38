export default {
  book: {
    direct: `audiobook barnes_and_noble bedtime_story biography bookshelf bookworm chapter comic
      comic_book ebook fiction goodreads hardcover kindle manga memoir nonfiction page_turner
      paperback reread storytime textbook waterstones 📕 📖 📗 📘 📙 📚`,
    related: `article author bible harry_potter magazine newspaper page poetry publish quran
      reader stephen_king story study studying tolkien trilogy`,
    weak: `duolingo fantasy history knowledge language learn research`
  },
  music: {
    direct: `cello clarinet dj drum drummer drums earbuds earphones edm flute hip_hop ipod itunes
      jazz k_pop kpop listen_to_a_song listen_to_music lofi mixtape musician orchestra pandora
      radio rap record_player reggae saxophone soundtrack spotify symphony techno trumpet vinyl
      violin 🎧 🎵 🎶 🎷 🎺 🎻 🎼 💿 📻 🥁`,
    related: `airpods audiobook band beatles beethoven beyonce bts cd choir coldplay compose
      concert drake festival gig hum instrument listen listening live_music lyric lyrics mozart
      musical opera rave recital rhythm sing singer speaker stereo taylor_swift vibe`,
    weak: `artist noise record rehearsal sound track`
  },
  guitar: {
    direct: `acoustic amp band_practice banjo bass_guitar bassist busk busker chord fender
      jam_session mandolin metallica open_mic riff strum 🎸 🪕`,
    related: `cello concert drums heavy_metal jamming punk rehearsal rock_band songwriting violin
      write_a_song`,
    weak: `bass musician rock`
  },
  piano: {
    direct: `chopin scales sonata synth synthesizer 🎹`,
    related: `bach beethoven classical compose debussy keyboard mozart music_lesson organ`,
    weak: `chord orchestra symphony`
  },
  microphone: {
    direct: `acapella chorus comedy_club comedy_show give_a_speech live_show public_speaking sang
      sing_along standup talent_show vocal vocalist vocals voice_lesson 🎙 🎤`,
    related: `audition beyonce carol coldplay comedian emcee gig live_music on_stage perform
      performance podcast rap recording speech taylor_swift`,
    weak: `band rehearsal song voice`
  },
  dancing: {
    direct: `bachata ballroom ceilidh choreography dance_floor danced garba line_dancing
      nightclub prom rave salsa_class salsa_dancing tango tap_dance twirl waltz 💃 🕺 🩰 🪩`,
    related: `cheerleading club groove gymnastics homecoming night_out recital salsa`,
    weak: `dj party`
  },
  cinema: {
    direct: `amc avengers blockbuster bollywood drive_in ghibli horror_movie imax marvel matinee
      movie_theatre odeon oscars pixar premiere rom_com romcom screening star_wars 🍿 🎞 🎥 🎬 📽`,
    related: `actress animation batman director disney documentary dvd guardians_of_the_galaxy
      harry_potter hollywood horror lord_of_the_rings sequel spider_man spiderman superhero
      superman theater thriller trailer wonder_woman`,
    weak: `actor comedy netflix theatre watch`
  },
  television: {
    direct: `american_idol anime better_call_saul big_bang_theory binge binge_watch binged bluey
      breaking_bad britain_got_talent cartoon coronation_street disney_plus doctor_who documentary
      eastenders eurovision family_guy favorite_show favorite_tv favourite_show finale
      game_of_thrones grey_anatomy hbo hulu iplayer jeopardy kdrama love_island masterchef my_show
      netflix new_season new_show peppa_pig prime_video reality_show rewatch rick_and_morty
      season_finale serial simpsons snl soap_opera south_park star_trek stranger_things
      strictly_come_dancing survivor_finale ted_lasso the_bachelor top_gear walking_dead
      watch_a_show watch_the_office x_factor 📺`,
    related: `bake_off bbc broadcast channel cliffhanger commercial dvd livestream movie_on
      programme shows spoiler the_news the_show tv_series watch_a watch_some watch_the_game
      youtube`,
    weak: `a_show film movie program remote season stream video watch`
  },
  theatre: {
    direct: `a_play actress audition cabaret hamilton hamlet improv les_mis nativity on_stage
      opening_night panto pantomime playhouse rehearsal rehearse school_play shakespeare the_play
      west_end 🎭`,
    related: `a_show acting audience backstage ballet circus comedy_show cosplay drama encore
      magic_show magician matinee perform puppet recital talent_show`,
    weak: `cast costume performance role stage ticket`,
    excluded: `play`
  },
  "video-game": {
    direct: `animal_crossing apex_legends assassin_creed baldur_gate boss_fight call_of_duty
      candy_crush clash_of_clans computer_game counter_strike csgo dark_souls destiny_2 dota
      elden_ring esports fallout final_boss final_fantasy fortnite genshin gta halo hearthstone
      league_of_legends mario mario_kart mass_effect minecraft mmo mobile_game multiplayer
      new_game nintendo nintendo_switch online_game overwatch pc_game play_a_game play_game
      playstation playthrough pokemon pokemon_go ps3 ps4 ps5 pubg roblox rocket_league rpg
      runescape sims skyrim smash_bros speedrun splatoon stardew stardew_valley steam_deck
      steam_sale tetris twitch valorant vr warcraft wii witcher world_of_warcraft xbox xbox_live
      zelda 🎮 👾 🕹`,
    related: `fifa game games guild high_score level_up pinball quest raid steam`,
    weak: `character level play player`
  },
  dice: {
    direct: `backgammon bingo blackjack boardgame card_game carrom catan charades checkers chess
      cluedo d_and_d dnd dungeons_and_dragons gamble jenga jigsaw ludo magic_the_gathering mahjong
      monopoly pictionary play_cards poker roulette rummy scrabble slot_machine solitaire uno
      warhammer yahtzee ♟ 🀄 🃏 🎯 🎰 🎱 🎲 🎳 🧩`,
    related: `bet billiards bowling crossword darts escape_room game games laser_tag lego
      paintball play_a_game play_game play_pool pub_quiz puzzle snooker sudoku trivia trivia_night
      vegas wordle`,
    weak: `play quiz`,
    excluded: `chance die`
  },
  painting: {
    direct: `acrylic arts_and_crafts artwork canvas ceramics clay collage coloring colouring
      crayon doodle draw easel gouache illustration life_drawing mural oil_paint painted portrait
      pottery procreate sculpt sketch sketchbook 🎨 🖌 🖍 🖼`,
    related: `artistic craft crafting creative creativity design gallery graffiti henna
      masterpiece mehndi origami rangoli scrapbook sculpture tattoo`,
    weak: `color colour create hobby ink picture studio`
  },
  camera: {
    direct: `canon darkroom dslr filming gopro headshot lens nikon photo_album photoshoot pic
      pics polaroid selfie take_a_picture vlog wedding_album 📷 📸 📹 🤳`,
    related: `drone footage memories memory nostalgia nostalgic old_album portrait reminisce
      scrapbook shots slideshow throwback`,
    weak: `capture childhood instagram remember scenery video view`
  },
  knitting: {
    direct: `amigurumi crocheted crocheting cross_stitch embroider embroidery knitted macrame
      needlepoint quilt quilting sew sewing sewing_machine stitch weave 🧵 🧶 🪡`,
    related: `bead craft crafting darn fabric hem mend needle scarf thread`,
    weak: `blanket cardigan hobby pattern`
  },
  gardening: {
    direct: `back_yard compost cut_the_grass front_yard garden_center garden_centre greenhouse
      hedge homegrown landscaping lawn lawnmower mow mowing mulch my_back_garden my_back_yard
      planted prune raised_bed seeds sow veg_patch vegetable_garden water_the_plant watered weeded
      weeding weeds yardwork 🌱 🌻 🪴`,
    related: `basil bush courgette crop cucumber dig fertilizer flower_bed grass harvest herb
      hose planter pull_weed rake raking repot rototill seed seedling shrub sod soil sprinkler
      sprout tomato trellis yard zucchini`,
    weak: `farm grow mint patio pepper ripe weed`
  },
  fishing: {
    direct: `bait carp catch_a_fish catfish crabbing fished go_fishing lure pike reel_in
      tackle_box trout walleye 🎣`,
    related: `bass pier rod`,
    weak: `creek hunting lake pond river`,
    excluded: `catch hook`
  }
};
