export default {
  heart: {
    direct: `act_of_kindness adore affectionate charity donate donate_blood donation fall_in_love
      food_bank fundraiser give_blood good_deed heartwarming kiss love_her love_him love_me
      love_them love_you loving luv pay_it_forward romantic smitten soulmate soup_kitchen
      sweetheart volunteer ♥ ❤ 💋 💓 💕 💖 💗 💘 💙 💚 💛 💜 💝 💞 😍 😘 😻 🤍 🥰 🧡 🫶`,
    related: `adorable anniversary babe beloved blood_donation bond bonding care_about caring
      cheer_her_up cheer_him_up cherish compassion cuddle darling date_night faithful flirt fond
      generous help_a help_an help_her help_him help_my help_out help_someone help_them helped
      homeless hugs_and_kisses intimacy intimate kind lend_a_hand love loved loved_one loyal
      make_love needy ngo old_age_home orphanage passion precious romance self_love sentimental
      sex social_service sweetie take_care_of thoughtful touched xoxo`,
    weak: `adopt appreciate boyfriend care community compliment cute dear forgive girlfriend help
      husband proud_of rescue sweet wife`
  },
  couple: {
    direct: `a_date ask_her_out ask_him_out ask_me_out better_half bf blind_date boy_friend
      dating dinner_date fiance fiancee first_date gf girl_friend hold_hand honeymoon hubby lover
      meet_a_girl meet_a_guy missus other_half significant_other wifey 👫 👬 👭 💏 💑`,
    related: `bae bumble crush date flirt go_out_with hinge kiss make_love make_out marriage
      married meet_someone relationship romantic sex soulmate sweetheart tinder valentine`,
    weak: `together`
  },
  family: {
    direct: `cousin fam familly family_member famly folks in_laws loved_one mom_and_dad
      mum_and_dad nuclear_family relative sibling stepfamily whole_family 👪`,
    related: `aunt auntie aunty bro brother brother_in_law children come_to_visit father_in_law
      get_together home_town hometown kids mother_in_law native_place nephew niece parent
      quality_time reunion sis sister sister_in_law stepfather stepmother twin twins uncle`,
    weak: `dad daughter everyone father gathering husband mom mother mum son visit wife`
  },
  friends: {
    direct: `besties bff buddy bump_into catch_up_with classmate flatmate freind freinds frend
      friendgroup frnd frnds get_together girlfriends hang_out hangout homie housemate mate
      meet_a_girl meet_a_guy meet_up meetup old_friend pal roomie roommate run_into schoolmate
      sleepover socialise socialize squad the_boys the_gang the_girls the_guys the_lads 👯`,
    related: `acquaintance acquaintances after_a_long_time after_long_time batchmate catch_up
      co_worker colleague come_over come_round come_to_visit companion cousin coworker crew
      drop_by fellow frat fraternity gang gathering get_together_with girls_night guest
      have_people_over lad meet_someone neighbor neighbour play_date playdate pop_round reconnect
      reunion reunite social sorority stop_by teammate visitor`,
    weak: `brother club community group host invite join meet met people sister spend_time
      stranger team together visit`
  },
  mother: {
    direct: `amma auntie aunty momma mommie mother_in_law motherhood mothering_sunday mumma sis
      sister_in_law stepmom stepmum 👩 🤱`,
    related: `aunt godmother parents sister women`,
    weak: `lady wife woman`
  },
  father: {
    direct: `appa bro brother_in_law father_in_law fatherhood pops stepdad 👨 🧔`,
    related: `beard brother godfather parents uncle`,
    weak: `gentleman husband shave`,
    excluded: `guy man`
  },
  grandparents: {
    direct: `abuela abuelo care_home grammy grampa gramps grand_father grand_mother grand_parent
      granddad grandmama grandmom grandmum grandparent granma nan nanna nonna nursing_home
      old_age_home old_lady old_man old_woman oma opa 👴 👵 🧓`,
    related: `alzheimer dementia elder grandchildren granddaughter grandkid grandson pension
      retire retired retirement`,
    weak: `ageing aging senior`
  },
  baby: {
    direct: `be_a_dad be_a_father be_a_mom be_a_mother be_a_mum be_an_aunt be_an_uncle born
      breastfeed breastfeeding cot crib diaper expecting_a first_step first_word gender_reveal
      give_birth in_labor in_labour ivf maternity midwife month_old nappy new_born night_feed
      paternity pram pregnant sonogram stroller teething trimester ultrasound week_scan 🍼 👶 🚼
      🤰 🤱`,
    related: `adoption babysit babysitter babysitting baptism christening contractions cradle
      crawl little_one lullaby nursery pacifier potty toddler twin twins`,
    weak: `expecting granddaughter grandson nephew niece`
  },
  child: {
    direct: `a_play_date baby_brother baby_sister babysit babysitting childrens daugther eldest
      goddaughter godson grand_daughter grand_son grandchildren granddaughter grandkid grandson
      kiddie kiddo little_boy little_brother little_girl little_one little_sister my_boy my_girl
      oldest play_date playdate preschooler stepdaughter stepson twins youngest 👦 👧 🛝 🧒 🧸`,
    related: `babysitter bedtime_story childcare childhood daycare doll hide_and_seek lego nanny
      nursery parenting playground potty preschool school_run swings tantrum teddy teen teenage
      teenager toy trampoline year_old`,
    weak: `boy bubbles cartoon girl kindergarten play_with young`
  },
  hug: {
    direct: `console_me cuddly group_hug hold_me make_up_with reconcile reunite we_make_up 🤗 🫂`,
    related: `after_a_long_time after_long_time apologise apologize apology come_home comfort
      comforted comforting farewell forgive goodbye kiss reconnect reunion supportive there_for_me
      welcome_home`,
    weak: `affection encourage greet sorry support visit`
  },
  chat: {
    direct: `chatted chatty chit_chat confide convo counseling counselling counsellor counselor
      discuss dm group_chat heart_to_heart messenger natter open_up small_talk speak_to speak_with
      texted therapist therapy whatsapp 💬 🗣 🗨`,
    related: `advice apologise apologize bump_into catch_up_with comment compliment confess
      debate discord duolingo feedback french german hear_from in_touch language reach_out
      reminisce reply respond run_into sms spanish speak talk_about vent`,
    weak: `answer contact explain listen mention news praise share story`
  },
  "phone-call": {
    direct: `call_me facetime get_a_call on_hold on_the_phone over_the_phone phone_call phoned
      rang ring_me ring_mum skype video_call video_chat ☎ 📞 🤙`,
    related: `call_center call_centre customer_service dial hang_up hear_from helpline hotline
      phone telemarketer`,
    weak: `hear_back voice`
  },
  letter: {
    direct: `birthday_card christmas_card e_mail handwritten inbox inbox_zero mailbox mailman
      penpal post_office postcard postman stamp thank_you_note ✉ 💌 📧 📨 📩 📬 📮`,
    related: `a_note acceptance_letter application card hand_in_my_notice hear_back invite
      newsletter resignation`,
    weak: `accepted message note notification post receive reply send`
  },
  ring: {
    direct: `betrothed get_engaged pop_the_question propose proposed say_yes 💍 💎`,
    related: `bangle bracelet earring fiance fiancee gold gold_chain jewel necklace pendant
      silver_chain`,
    weak: `anniversary marry silver wedding`
  },
  argument: {
    direct: `a_row argue argued bicker confront confrontation disagree fall_out_with fell_out
      feud fought not_speaking quarrel scold scream_at shout silent_treatment snap_at spat
      squabble tell_off tiff told_off yell 🗯`,
    related: `accuse angry_at angry_with blame bully complain criticise criticize drama harass
      insult mad_at misunderstanding nag row rude scream tantrum tension toxic`,
    weak: `apologise apologize debate lawsuit politics`
  },
  "broken-heart": {
    direct: `break_my_heart break_up_with broke_up cheat_on cheated_on cheating_on_me divorced
      dump_me end_it end_things ex_boyfriend ex_girlfriend ex_husband ex_wife friendzoned ghosted
      heart_broken heartbreaking left_me my_ex over_between_us separated split_up unfaithful
      unrequited 💔`,
    related: `affair betrayal betrayed cheating ex hurt_me hurt_my_feeling miss_her miss_him
      rejected stand_me_up stood_up unloved`,
    weak: `cheated crushed move_on single`
  }
};
