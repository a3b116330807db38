export default {
  smile: {
    direct: `all_be_well alls_good awesome_time beaming best_day best_life cheer_me_up cheer_up
      chuffed compliment feel_amazing feel_awesome feel_better feel_good feel_great feel_happy
      feel_positive good_mood good_time good_vibes great_day great_mood great_time hapiness
      happier happiest happily happines happpy happyness hapy in_a_good_place joyful joyous
      life_be_good love_it love_life loved_it lovely_day loving_life make_my_day never_been_better
      never_been_happier never_felt_better nice_day nice_time no_complaint not_bad
      not_be_any_happier not_be_better not_be_happier not_complain not_too_bad nothing_to_complain
      perfect_day smiled smily upbeat wonderful_time ☺ 👌 👍 😀 😁 😃 😄 😇 😉 😊 😋 😺 🙂`,
    related: `admire amazin amazing applause awesome awsome beautifull bliss blissful brilliant
      cheered cheery confidence confident cutest delight delightful do_well encouraged encouraging
      energised energized enjoy enjoyable enjoying_life enjoyment excellent fabulous fantastic
      feel_alive feel_like_myself flattered flattering friendly fulfilled fulfilling fun fun_day
      go_great go_well good good_feedback good_job good_morning good_night_out good_review
      good_thing good_to gr8 gratifying great great_job greatest heartwarming hilarious_day jolly
      look_up lovely merry motivated nice nice_to nicest on_cloud_nine optimistic perfect
      piece_of_cake pleasant pleasantly pleasing pleasure polite positive positive_feedback
      positivity praise ready_to_go rewarding satisfaction satisfied satisfying self_esteem smooth
      smoothly splendid superb sweetest terrific turn_out_well uplifting well_done wholesome
      wonderful wonderfull work_out_well yay`,
    weak: `able_to adorable allowed alright at_last beautiful best better cheer come_home
      convenient cool cute decent easy fancy fav fave favorite favourite finally fine free fresh
      get_home get_to glorious glow good_news gorgeous greet handsome impressive improve
      improvement interesting kind like_it liked luckily magnificent manage_to marvellous
      marvelous meaningful memorable moment neat nicely ok okay pretty pride proud special success
      successful super sweet unforgettable welcome worth worthwhile`
  },
  laugh: {
    direct: `amused amusing april_fool banter cackle chuckle comedian crack_me_up crack_up
      fun_day funniest goofy hahah hahaha hahahaha hehe humorous hysterical in_stitches lmao lmfao
      lots_of_fun meme prank pun rofl tickle witty 😂 😆 😛 😜 😝 😹 🤣 🤪`,
    related: `absurd antics blooper entertained entertaining fart fool_around fun goof_around
      haha have_a_blast have_fun joke_around lol mess_around playful ridiculous sarcasm
      shenanigans silly tease`,
    weak: `clown craziness entertain hoot`
  },
  calm: {
    direct: `at_ease at_rest calm_down calmer carefree chill chill_out chilled contented
      de_stress decompress destress load_off no_worries nothing_to_complain nothing_to_worry peace
      peace_and_quiet peace_of_mind peacefully phew relaxation relaxing rested restful
      sigh_of_relief soothe soothing stress_free tranquility tranquillity unwind weight_off
      well_rested whew wind_down 🕊 😌`,
    related: `acceptance all_clear alone_time balanced breathe clear_head closure deep_breath
      downtime easygoing feel_fine feel_ok feel_okay free_time grounded laid_back leisurely let_go
      low_key massage me_time meditation mindful not_bad quiet reassured reassuring recharge
      refreshed refreshing rejuvenated relieve secure self_care silence slow_morning stable
      stillness take_it_easy therapy time_for_myself time_to_myself trust unplug`,
    weak: `all_good alright break comfortable comfy content cope do_my_best fine gentle hammock
      normal ok okay patience patient porch reflect rest safe settle simple steady survive`
  },
  excited: {
    direct: `amazing_day amped anticipate awesome_day best_day_ever best_night_ever buzzing
      counting_down dream_come_true eagerly enthusiastic euphoric excite exciting exhilarated
      exhilarating exited giddy hyped jump_for_joy look_forward not_wait not_wait_for
      on_cloud_nine over_the_moon psyched pumped stoked thrill thrilling woo_hoo woohoo woot yay
      yayy yippee ✨ 🙌 🤗 🤩`,
    related: `adrenaline amaze amazing amazing_time anticipation autograph awe awesome big_day
      big_news blown_away bungee celebrity count_down energetic epic fangirl good_news great_news
      incredible mind_blowing phenomenal skydiving spectacular whoop woo zipline`,
    weak: `announce announcement brand_new chance dream fantastic first_time new_thing
      opportunity pre_order preorder reveal something_new ticket upcoming wild`
  },
  grateful: {
    direct: `alhamdulillah amen appreciate appreciated appreciative bless blessing
      count_my_blessing gratefull greatful thank thank_god thank_goodness thankfully thankyou thx
      🙏`,
    related: `considerate count_on darshan devotional faithful favor favour forgive forgiveness
      fortunate generosity generous god gurudwara help_me helpful humbled kindness little_things
      lord loyal mosque pooja puja ramadan rely_on shrine small_things spiritual synagogue temple
      there_for_me thoughtful touched worship`,
    weak: `charity donate faith grace help hold_the_door honored honoured hope kind miracle
      support volunteer`,
    excluded: `please`
  },
  surprised: {
    direct: `astonishing astounded blow_my_mind blown_away catch_me_off_guard caught_me_off_guard
      flabbergasted gobsmacked jaw_drop mind_blown never_expect not_believe not_expect off_guard
      out_of_nowhere out_of_the_blue plot_twist shocking suprise suprised surprising surprisingly
      unbelievable unexpected unexpectedly whoa woah 😮 😯 😱 😲 😳 🙀 🤯`,
    related: `bizarre close_call coincidence disbelief embarrassed embarrassing jump_scare
      near_miss no_way oops sudden suddenly surreal turn_out who_knew whoops wtf yikes`,
    weak: `accidentally crazy discover find_out insane news random shook snake spider strange
      weird`
  },
  bored: {
    direct: `another_day apathetic bleh boooring bord bore boredd cba do_absolutely_nothing
      do_nothing groundhog_day humdrum just_another_day monotonous mundane not_a_lot not_be_arsed
      not_be_bothered not_do_anything not_do_much not_much nothing_at_all nothing_exciting
      nothing_going_on nothing_happen nothing_interesting nothing_much nothing_new
      nothing_really_happen nothing_special nothing_to_do nothing_to_report same_old so_so tedious
      unremarkable 😐 😑 😒 😶 🙄`,
    related: `a_drag as_usual average be_boring drag_on dragged idle in_a_rut kill_time lame
      listless mediocre no_motivation normal_day nothing nothing_really ordinary procrastinate
      procrastination quiet_day regular_day repetitive restless routine same_thing slow_day
      typical_day uninspired uninteresting unmotivated unproductive usual waste_the_day whatever`,
    weak: `eh empty fine flat i_guess lazy monday normal ok okay pointless queue regular same
      thursday tuesday typical wait waste wednesday`
  },
  confused: {
    direct: `clueless conflicted confuse confusing dilemma dunno feel_lost idk indecisive
      make_no_sense mixed_feeling no_clue no_idea not_decide not_figure not_know not_make_sense
      not_sure not_understand perplexing puzzling second_guess uncertainty ❓ 😕 😵 🙃 🤔 🤨 🤷`,
    related: `awkward complicated crossroads distracted existential forget forgetful get_lost hmm
      hmmm misplace misunderstanding mix_up mood_swing muddle mystery not_concentrate not_find
      not_focus not_remember odd strange torn weird wonder`,
    weak: `choice decide decision maybe mistake question somehow wrong`
  },
  tired: {
    direct: `3_hour_of_sleep 4_hour_of_sleep all_nighter bad_sleep barely_sleep dead_tired
      draining exausted exhaust exhausting fatigued groggy hardly_sleep hardly_slept insomnia
      jet_lag jet_lagged jetlag jetlagged lack_of_sleep lethargic little_sleep long_day long_night
      long_week low_battery low_energy need_a_break need_a_nap need_coffee need_my_bed need_rest
      need_sleep need_to_sleep no_energy no_sleep no_spoons not_enough_sleep not_fall_asleep
      not_get_any_sleep not_get_enough_sleep not_get_much_sleep not_get_to_sleep not_get_up
      not_sleep not_sleep_well not_wake_up restless_night run_down running_on_empty shattered
      sleeepy sleep_badly sleep_deprived sleep_terribly sleepin_badly sleepless so_pooped
      sooo_tired tierd tiring toss_and_turn up_all_night wear_me_out wear_out wide_awake wiped_out
      zonked zzz 💤 😩 😪 😫 😴 🥱 🪫`,
    related: `awake burned_out burnout burnt_out double_shift grueling gruelling half_asleep
      hangover hour_shift hungover keep_me_up kill_me late_night long_shift night_shift overtime
      sluggish snore so_done stay_up still_up survive zombie`,
    weak: `2am 3am 4am 5am busy early energy hard_work hectic lazy monday shift sore ugh`
  },
  anxious: {
    direct: `anxiety_attack anxios anxiously anxous apprehensive butterflies_in_my_stomach
      cold_feet dreading fearful freak_out fret frightening horrified intrusive_thought jitters
      jittery nerve_racking nerve_wracking nerve_wrecking nervewracking on_edge panic_attack
      panicked panicking panicky paranoid petrified phobia scare scaredy scary social_anxiety
      spooked stage_fright sunday_scaries terrified terrifying worrying 😟 😥 😧 😨 😬 😰 🫣`,
    related: `arrested ashamed attack awkward bad_dream biopsy break_in break_ins burglar
      burglary chest_tight concern concerned cop creepy cringe danger dangerous embarrassed
      embarrassing embarrassment emergency guilt guilty heart_racing hesitant humiliated
      humiliating imposter impostor in_trouble insecure intimidating intrusive_thoughts mortified
      nightmare not_ready ocd overthink overthinking police ptsd racing_thoughts reluctant robbed
      ruminate self_conscious self_doubt shaking shaky shame shy spiral spiralling suspicious
      threat trauma tremble triggered uh_oh uncomfortable unprepared unsafe unsettled vulnerable
      wary wreck`,
    weak: `accident cockroach crash debt doubt hope_not horror mental_health missing risk roach
      snake spider suspense trouble unsure what_if`
  },
  stressed: {
    direct: `aargh argh at_my_limit breakdown breaking_point burn_out chaos chaotic
      drive_me_crazy drive_me_insane drive_me_mad drive_me_nuts fall_apart frantic hectic
      lose_my_mind meltdown mental_breakdown not_cope overload overloaded overstimulated overwhelm
      overwhelming slammed snowed_under so_much_to_do so_much_work stress_out stressful_day
      stressing swamped tensed tension too_many_thing too_much_to_do too_much_work under_pressure
      workload 😓 😖 😣 🤦 🫠`,
    related: `a_lot_going_on adhd backlog behind_on burden busy crazy_day crisis demanding
      disaster drown fall_behind feral freaking_out go_wrong hard_day hard_time hassle headache
      hurry manic mess_up non_stop nonstop not_deal not_focus not_handle on_my_plate rough_day
      rough_time rough_week rush screw_up so_much_going_on struggle tantrum too_many too_much
      tough_day tough_time uphill`,
    weak: `behind bill challenging complicated crowded deadline debt difficult error hard intense
      issue late mess mistake noise noisy problem responsibility rough tough trouble ugh`
  },
  angry: {
    direct: `aggravating agitated angrily angry_at angry_with annoy annoying bothered bug_me
      bugs_me cranky cut_me_off despise disgust drive_me_crazy drive_me_insane drive_me_nuts
      enraged exasperated fed_up frustrate frustrating fuming grr grrr hate hatred infuriated
      infuriating irate irked irritable irritate irritating livid loathe lose_my_temper mad_at
      make_me_mad miffed not_stand on_my_nerves outraged peeved piss_me_off piss_off pissed raging
      resent resentment road_rage salty seething sick_and_tired sick_of temper tick_off ticked_off
      tired_of 👿 💢 🖕 😠 😡 😤 🤬`,
    related: `arrogant arse asshole bastard betray betrayed bitch bitter blame bother bullshit
      complain complaint cruel dammit damn dang darn disgusted disgusting dislike disrespect
      disrespectful envious envy ew eww ffs fml fraud fuck fucking gross gross_out grossed_out
      grudge hell idiot incompetent inconsiderate inconvenience insult interrupt jealous jealousy
      jerk liar lie_to_me lied lying moody moron nag nasty noisy nonsense not_fair not_like
      not_work nuisance obnoxious offend offended parking_ticket racist rant revenge rip_off rude
      scam scammed scream selfish sexist shit smh snap_at so_done speeding_ticket steal stink
      stolen stupid theft thief ugh ughh unacceptable unfair ungrateful vent wtf yell yuck`,
    weak: `awful broken cancel crap crappy delay delayed ignore loud monday rubbish ruin spam
      spill suck terrible useless worst`
  },
  sad: {
    direct: `awful_day bad_mood bad_news bit_down bit_low blues bummed bummer crestfallen
      deflated dejected demotivated deppressed depressing depressive despair disapointed
      disappoint disappointing discouraged disheartened dissapointed dissappointed
      down_in_the_dumps down_today downhearted feel_awful feel_bad feel_blue feel_down feel_dumb
      feel_empty feel_guilty feel_hopeless feel_horrible feel_hurt feel_like_a_failure
      feel_like_crap feel_like_shit feel_low feel_meh feel_sad feel_sorry_for_myself feel_stupid
      feel_terrible feel_useless feel_worse feel_worthless feeling_down glum gutted hard_day
      heavy_heart hopeless horrible_day hurt_my_feeling hurtful let_down let_me_down
      let_myself_down low_mood melancholy misery mood_is_low not_feel_like not_in_the_mood
      not_my_day not_myself not_ok not_okay passed_over really_down rough_day saddened sadder
      saddest sadface so_down so_low sorrow sucky terrible_day tough_day upsetting worst_day
      worthless ☹ 👎 😔 😞 😢 😿 🙁 🥺`,
    related: `abuse abused ashamed awful bad bad_luck bad_week bittersweet bleak boohoo booo
      bullied bully crappy defeated denied depress disappear down_day dreadful dumb envy fail
      failed failure farewell feel_flat feel_off fired fml fool get_fired give_up gloom go_bad
      go_badly goodbye guilty hardship hate_myself helpless horrible horrific hurt_me i_miss
      laid_off lay_off lonely lose_my lose_my_job loser lost_everything lousy low_day miss_her
      miss_him miss_out miss_them miss_you missed_out missing mope move_away neglected no_fun
      no_luck no_point noo nooo not_fun not_get_it not_get_the_job not_go not_go_well
      not_going_well not_good_enough not_make_it off_day pathetic pitiful poor_me redundancy
      redundant regret rejected rejection remorse rubbish ruin sacked sad_day sadz self_harm
      shitty sigh sorry suck sucks suffer suicidal sulk sux terrible too_bad tragedy tragic
      turn_down ugly unemployed unfortunate unfortunately unlucky unpleasant unwell useless waah
      worse worst`,
    weak: `anymore aww boo broken cancel dark difficult disaster dislike embarrassed emotional
      empty fat gone gross hurt jealous lose lost low mess_up miss mistake negative no_more
      nostalgic not_like not_want over_it painful pity poor rough sadly shame struggle tough ugh
      unfair unfortunatly wasted wish wish_i wish_you wrong`
  },
  crying: {
    direct: `bawl break_down_in_tears burst_into_tears choke_up cry_myself_to_sleep devastating
      distraught heartbreaking inconsolable tear_up teary well_up 😢 😭 😿 🥲 🥹`,
    related: `breakdown emotional fall_apart goodbye gutted heartbroken meltdown sad tantrum
      tragedy tragic worst_day`,
    weak: `funeral hurt_my_feeling pass_away tissue upset`
  },
  lonely: {
    direct: `all_alone disconnected empty_house empty_nest excluded feel_alone friendless hermit
      i_miss ignored loner miss_her miss_him miss_home miss_them miss_you no_friend no_one_to
      nobody_to not_belong not_have_any_friend not_have_friend not_have_many_friend not_invited
      on_my_own so_alone stand_me_up unloved unwanted wish_you_were_here`,
    related: `alone by_myself disappear distant empty far_away fomo forgotten ghosted ignore_me
      invisible lockdown long_distance miss_my missing move_away neglected no_one nobody noone
      outsider quarantine self_isolate`,
    weak: `apart away introvert miss single solo`
  },
  grief: {
    direct: `ashes burial casket celebration_of_life coffin condolence cremated cremation died
      eulogy euthanised euthanized grieve grieving hospice in_memory lose_my_dad lose_my_father
      lose_my_grandma lose_my_grandpa lose_my_mom lose_my_mother lose_my_mum memorial_service
      miscarriage mourn obituary pass_away passed_on passing_of past_away put_cat_down
      put_cat_to_sleep put_dog_down put_dog_to_sleep put_down_my put_down_our put_her_down
      put_her_to_sleep put_him_down put_him_to_sleep rainbow_bridge recently_passed rest_in_peace
      stillborn the_wake widow widower would_have_been ⚰ ⚱ 🖤 🥀 🪦`,
    related: `buried bury dead die dying lose_my_cat lose_my_dog lose_our loss no_longer_with_us
      put_down put_to_sleep rip suicide sympathy terminal tragedy`,
    weak: `gone goodbye have_passed heaven tribute`
  }
};
