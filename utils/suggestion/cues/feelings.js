export default {
  smile: {
    direct: `beaming best_day cheer_me_up cheer_up chuffed compliment feel_better feel_good
      feel_great great_day happier happiest happily happpy hapy joyful joyous lovely_day
      make_my_day never_been_better never_been_happier never_felt_better nice_day not_bad
      not_be_better not_be_happier not_complain not_too_bad perfect_day smiled upbeat ☺ 👌 👍 😀
      😁 😃 😄 😇 😉 😊 😋 😺 🙂`,
    related: `amazing awesome bliss blissful brilliant cheery confidence confident delight
      delightful do_well encouraged encouraging energised energized enjoy enjoyable enjoyment
      excellent fabulous fantastic feel_alive feel_like_myself flattered friendly fulfilled
      fulfilling fun go_great go_well good great heartwarming jolly look_up lovely merry motivated
      nice on_cloud_nine optimistic perfect piece_of_cake pleasant pleasure polite positive
      positivity praise rewarding satisfaction satisfied satisfying smooth smoothly splendid
      superb terrific turn_out_well uplifting wholesome wonderful work_out_well yay`,
    weak: `able_to adorable alright at_last beautiful best better cool cute decent easy fav fave
      favorite favourite finally fine free get_to glorious good_news gorgeous greet improve
      improvement kind like_it liked luckily manage_to marvellous marvelous memorable moment neat
      nicely ok okay pretty proud special success successful sweet unforgettable welcome worth
      worthwhile`
  },
  laugh: {
    direct: `amused amusing april_fool banter cackle chuckle comedian crack_me_up crack_up
      funniest goofy hahah hahaha hahahaha hehe humorous hysterical in_stitches lmao lmfao meme
      prank pun rofl tickle witty 😂 😆 😛 😜 😝 😹 🤣 🤪`,
    related: `absurd antics blooper entertained entertaining fart fool_around fun goof_around
      haha have_a_blast joke_around lol mess_around playful ridiculous sarcasm shenanigans silly
      tease`,
    weak: `clown craziness entertain hoot`
  },
  calm: {
    direct: `at_ease calm_down calmer carefree chill chill_out chilled contented de_stress
      decompress destress load_off peace peace_and_quiet peacefully phew relaxation relaxing
      rested restful soothe soothing stress_free tranquility tranquillity unwind weight_off
      well_rested wind_down 🕊 😌`,
    related: `acceptance all_clear alone_time balanced breathe clear_head closure deep_breath
      downtime easygoing free_time grounded laid_back leisurely let_go low_key massage me_time
      not_bad quiet reassured reassuring recharge refreshed refreshing rejuvenated silence
      stillness take_it_easy therapy time_for_myself time_to_myself unplug`,
    weak: `all_good alright break comfortable comfy content cope do_my_best fine gentle hammock
      normal ok okay patience patient porch reflect rest safe settle simple steady survive`
  },
  excited: {
    direct: `best_day_ever best_night_ever buzzing dream_come_true enthusiastic euphoric excite
      exciting exhilarated exhilarating exited giddy hyped jump_for_joy look_forward not_wait
      on_cloud_nine over_the_moon psyched pumped stoked thrill thrilling woo_hoo woohoo woot yay
      yayy yippee ✨ 🙌 🤗 🤩`,
    related: `adrenaline amazing anticipation autograph awe awesome big_day big_news bungee
      celebrity count_down energetic epic fangirl good_news great_news incredible mind_blowing
      phenomenal skydiving spectacular whoop woo zipline`,
    weak: `announce announcement chance dream fantastic first_time new opportunity pre_order
      preorder release reveal soon ticket upcoming wild`
  },
  grateful: {
    direct: `alhamdulillah amen appreciate appreciated appreciative bless blessing
      count_my_blessing gratefull greatful thank thank_god thank_goodness thankfully thankyou thx
      🙏`,
    related: `darshan devotional favor favour forgive forgiveness fortunate generosity generous
      god gurudwara help_me helpful humbled kindness little_things lord mosque pooja puja ramadan
      shrine small_things spiritual synagogue temple thoughtful touched worship`,
    weak: `charity donate faith grace help hold_the_door honored honoured hope kind miracle
      stranger support volunteer`,
    excluded: `please`
  },
  surprised: {
    direct: `astonishing astounded blow_my_mind flabbergasted gobsmacked jaw_drop mind_blown
      not_believe not_expect out_of_nowhere out_of_the_blue plot_twist shocking suprise suprised
      surprising surprisingly unbelievable unexpected unexpectedly whoa woah 😮 😯 😱 😲 😳 🙀 🤯`,
    related: `bizarre close_call coincidence disbelief embarrassed embarrassing jump_scare
      near_miss no_way oops sudden suddenly surreal turn_out who_knew whoops wtf yikes`,
    weak: `accidentally crazy discover find_out insane news random shook snake spider strange
      weird`
  },
  bored: {
    direct: `another_day apathetic bleh boooring bore do_absolutely_nothing do_nothing
      groundhog_day humdrum just_another_day monotonous mundane not_a_lot not_much
      nothing_exciting nothing_interesting nothing_much nothing_new nothing_special nothing_to_do
      nothing_to_report same_old so_so tedious unremarkable 😐 😑 😒 😶 🙄`,
    related: `as_usual average drag_on dragged idle in_a_rut kill_time listless mediocre
      no_motivation normal_day nothing ordinary procrastinate procrastination quiet_day
      regular_day repetitive restless routine slow_day typical_day uninspired unmotivated
      unproductive usual waste_the_day whatever`,
    weak: `eh empty fine flat i_guess lazy monday normal ok okay pointless queue regular same
      thursday tuesday typical wait waste wednesday`
  },
  confused: {
    direct: `clueless conflicted confuse confusing dilemma dunno feel_lost idk indecisive
      make_no_sense mixed_feeling no_clue no_idea not_decide not_figure not_get_it not_know
      not_make_sense not_sure not_understand perplexing puzzling second_guess uncertainty ❓ 😕 😵
      🙃 🤔 🤨 🤷`,
    related: `awkward complicated crossroads distracted existential forget forgetful get_lost hmm
      hmmm misplace misunderstanding mix_up mood_swing muddle mystery not_concentrate not_find
      not_focus not_remember odd strange torn weird wonder`,
    weak: `choice decide decision guess lose maybe mistake question somehow stuck think why wrong`
  },
  tired: {
    direct: `all_nighter bad_sleep barely_sleep draining exhaust exhausting fatigued groggy
      hardly_sleep insomnia jet_lag jet_lagged jetlag jetlagged lack_of_sleep lethargic
      little_sleep long_day long_night long_week low_energy need_a_nap need_sleep no_energy
      no_sleep not_enough_sleep not_fall_asleep not_get_enough_sleep not_sleep pooped run_down
      running_on_empty shattered sleep_badly sleep_deprived sleep_terribly sleepless tiring
      toss_and_turn up_all_night wear_me_out wear_out wiped_out zonked zzz 💤 😩 😪 😫 😴 🥱 🪫`,
    related: `awake burned_out burnout burnt_out double_shift grueling gruelling half_asleep
      hangover hour_shift hungover keep_me_up kill_me late_night long_shift night_shift overtime
      sluggish snore so_done stay_up still_up survive zombie`,
    weak: `2am 3am 4am 5am busy early energy hard_work hectic lazy monday shift sore ugh`
  },
  anxious: {
    direct: `anxiety_attack anxiously apprehensive butterflies_in_my_stomach cold_feet fearful
      freak_out fret jitters jittery nerve_racking nerve_wracking on_edge panic_attack panicked
      panicking panicky paranoid petrified phobia scare scary stage_fright sunday_scaries
      terrified terrifying worrying 😟 😥 😧 😨 😬 😰 🫣`,
    related: `ashamed awkward bad_dream biopsy burglary concern concerned creepy cringe danger
      dangerous embarrassed embarrassing embarrassment emergency guilt guilty humiliated imposter
      impostor insecure intimidating mortified nightmare ocd overthink overthinking ptsd
      racing_thoughts robbed ruminate self_conscious shaking shaky shame shy spiral spiralling
      threat trauma tremble triggered unsafe unsettled`,
    weak: `accident crash debt doubt hope_not horror mental_health missing risk spider suspense
      trouble what_if`
  },
  stressed: {
    direct: `aargh argh breakdown burn_out chaos chaotic drive_me_crazy drive_me_mad
      drive_me_nuts fall_apart frantic hectic lose_my_mind meltdown mental_breakdown not_cope
      overload overloaded overstimulated overwhelm overwhelming slammed snowed_under so_much_to_do
      so_much_work stress_out swamped tension too_much_to_do too_much_work under_pressure workload
      😓 😖 😣 🤦 🫠`,
    related: `adhd backlog behind_on busy crazy_day crisis demanding disaster drown fall_behind
      feral go_wrong hard_day hassle headache hurry juggle manic mess_up non_stop nonstop
      not_focus rough_day rough_week rush screw_up struggle tantrum too_much tough_day`,
    weak: `behind bill challenging complicated crowded deadline debt difficult error hard intense
      issue late mess mistake noise noisy problem responsibility rough tough trouble ugh`
  },
  angry: {
    direct: `aggravating angrily annoy annoying cranky enraged fed_up frustrate frustrating
      fuming grr grrr hate hatred infuriated infuriating irritable irritate irritating livid
      lose_my_temper not_stand on_my_nerves outraged piss_me_off piss_off pissed raging resent
      resentment road_rage seething sick_and_tired sick_of temper tired_of 👿 💢 🖕 😠 😡 😤 🤬`,
    related: `asshole betrayed bitter blame bullshit complain complaint dammit damn disgusted
      disgusting disrespect disrespectful envious ffs fml fuck fucking idiot insult jealous jerk
      liar lie_to_me moody moron nag not_fair not_work offended parking_ticket rant rip_off rude
      scam scammed scream shit smh snap_at so_done speeding_ticket steal stolen stupid ugh ughh
      unfair vent wtf yell`,
    weak: `awful broken cancel crap crappy delay delayed ignore loud monday rubbish ruin spam
      spill suck terrible useless worst`
  },
  sad: {
    direct: `awful_day bad_news bit_down bit_low blues bummed bummer deflated dejected depressing
      despair disappoint disappointing discouraged down_in_the_dumps feel_awful feel_bad feel_blue
      feel_down feel_empty feel_like_crap feel_like_shit feel_low feel_terrible glum gutted
      hard_day hopeless horrible_day hurt_my_feeling let_down let_me_down low_mood melancholy
      misery not_myself not_ok not_okay really_down rough_day saddened sadder saddest sadly
      so_down sorrow terrible_day tough_day upsetting worst_day worthless ☹ 👎 😔 😞 😢 😿 🙁 🥺`,
    related: `ashamed awful bad bad_luck bittersweet bleak bullied bully crappy defeated denied
      disappear dreadful fail failed failure farewell fired fml get_fired give_up goodbye guilty
      hate_myself helpless horrible i_miss laid_off lay_off lose_my_job lousy miss_her miss_him
      miss_them miss_you missing mope move_away not_get_the_job not_go_well pathetic redundancy
      redundant regret rejected rejection rubbish ruin sacked shitty sigh sorry suck suffer sulk
      terrible tragedy tragic turn_down ugly unemployed unfortunately unlucky useless worse worst`,
    weak: `aww boo broken cancel dark difficult disaster embarrassed emotional empty fat gone
      hurt jealous lose lost low mess_up miss mistake negative nostalgic painful pity poor rough
      shame struggle tough ugh unfair wish_i wrong`
  },
  crying: {
    direct: `bawl break_down_in_tears burst_into_tears choke_up cry_myself_to_sleep devastating
      distraught heartbreaking inconsolable tear_up teary well_up 😢 😭 😿 🥲 🥹`,
    related: `breakdown emotional fall_apart goodbye gutted heartbroken meltdown sad tantrum
      tragedy tragic upset worst_day`,
    weak: `funeral hurt_my_feeling pass_away tissue`
  },
  lonely: {
    direct: `all_alone disconnected empty_house empty_nest excluded forgotten friendless i_miss
      ignored invisible miss_her miss_him miss_home miss_them miss_you no_friend no_one_to
      nobody_to not_belong not_invited on_my_own so_alone stand_me_up stood_up unloved unwanted
      wish_you_were_here`,
    related: `alone by_myself disappear distant empty far_away fomo ghosted ignore_me lockdown
      long_distance miss_my missing move_away neglected no_one nobody noone outsider quarantine
      self_isolate`,
    weak: `apart away introvert miss single solo`
  },
  grief: {
    direct: `ashes burial buried bury casket celebration_of_life coffin condolence cremated
      cremation died eulogy euthanised euthanized grieve grieving hospice in_memory lose_my_cat
      lose_my_dad lose_my_dog lose_my_father lose_my_grandma lose_my_grandpa lose_my_mom
      lose_my_mother lose_my_mum memorial_service miscarriage mourn obituary pass_away passed_on
      passing_of put_her_down put_him_down put_to_sleep rainbow_bridge rest_in_peace stillborn
      the_wake widow widower would_have_been ⚰ ⚱ 🖤 🥀 🪦`,
    related: `dead die dying loss put_down suicide sympathy terminal tragedy`,
    weak: `gone goodbye heaven remember tribute`
  }
};
