export default {
  walk: {
    direct: `10000_step 10k_step amble go_for_a_walk long_walk power_walk step_count step_goal
      stretch_my_legs walked wandered 👣 🚶`,
    related: `around_the_block dog_walk fitbit footpath fresh_air hike hiking parade pedometer
      promenade protest roam round_the_block trail trek`,
    weak: `exercise march mile neighborhood neighbourhood outside path street`
  },
  running: {
    direct: `10k couch_to_5k cross_country finish_line fun_run go_for_a_run half_marathon
      park_run running_shoe strava track_meet trail_run treadmill triathlon ultramarathon 🎽 🏃 👟`,
    related: `elliptical exercise km laps mile miles morning_exercise pace pb personal_best relay
      work_out workout`,
    weak: `active fitness sneaker track trainers`
  },
  bicycle: {
    direct: `biked bmx cycled ebike harley motorbike motorcycle mountain_bike mountain_biking
      pedal peloton royal_enfield spin_class stabilisers training_wheels tricycle velodrome 🚲 🚴
      🚵 🛴`,
    related: `helmet moped puncture roller_skating rollerblading scooter scooty skateboard
      skateboarding spinning two_wheeler 🏍 🛹`,
    weak: `ride riding rode skate`
  },
  swimming: {
    direct: `aqua_aerobics backstroke breaststroke cold_plunge dip diving scuba skinny_dip
      snorkel snorkeling snorkelling swimsuit water_park water_polo waterpark 🏊 🤿 🩱`,
    related: `bikini dive float goggles laps lengths lifeguard paddle splash surf surfing
      triathlon water_slide`,
    weak: `lake river`
  },
  gym: {
    direct: `aerobics bench_press bodybuilding bootcamp burpee calisthenics crossfit deadlift
      excercise exercising hiit kettlebell leg_day lift_weight lose_a_pound lunge morning_exercise
      personal_trainer planet_fitness plank pull_up pullup push_up pushup reps sit_up situp squat
      to_work_out weigh_in weight_training work_out worked_out working_out 🏋 💪`,
    related: `abs athletic biceps bouldering boxer boxing cardio elliptical get_fit gymnastics
      in_better_shape in_shape jiu_jitsu judo karate kickboxing kung_fu lift lose_pounds
      lose_weight martial_arts mma muscle pb physical_therapy physio pr protein rowing spin_class
      strength taekwondo trained trainer treadmill waist weight_loss wrestle wrestling zumba 🥊 🥋`,
    weak: `active fit kg kilo lbs pounds scale sore sweat training weigh weight`
  },
  yoga: {
    direct: `barre breathing_exercise breathwork downward_dog handstand headstand meditated
      meditating mindful pranayama reiki savasana sound_bath tai_chi vinyasa 🧘`,
    related: `affirmation breathe breathing deep_breath flexibility flexible gymnastics posture
      retreat spiritual stretch wellbeing`,
    weak: `balance exercise mental_health self_care`
  },
  football: {
    direct: `arsenal ball_game barca baseball_game champions_league chelsea cricket_match
      fantasy_football football_game football_match footie goalie goalkeeper hat_trick hockey_game
      kickabout man_city man_united manchester_united messi nfl premier_league quarterback
      real_madrid ronaldo rugby score_a_goal soccer_game softball_game striker super_bowl
      superbowl team_lose team_win team_won tottenham touchdown world_cup ⚽ ⚾ 🏈 🏉 🏏 🏐 🏒`,
    related: `athlete ball baseball bowling cowboys cricket cubs dodgeball dodgers favorite_team
      favourite_team fifa frisbee handball hockey home_run innings ipl kickball lacrosse league
      little_league liverpool match my_team olympics our_team packers patriots penalty playoff
      red_sox referee softball stadium steelers t_ball the_game tournament volleyball
      watch_the_game wicket win_the_game yankees`,
    weak: `championship coach game goal kick player practice score team`
  },
  basketball: {
    direct: `basketball_game cavaliers cavs celtics free_throw knicks lakers layup lebron
      march_madness shoot_hoops slam_dunk three_pointer warriors wnba ⛹ 🏀`,
    related: `bulls playoff spurs volleyball`,
    weak: `ball court my_team our_team sport sports the_game watch_the_game`
  },
  tennis: {
    direct: `djokovic federer nadal ping_pong racquetball shuttlecock table_tennis us_open 🎾 🏓
      🏸`,
    related: `doubles squash`,
    weak: `court match`
  },
  golf: {
    direct: `18_hole 9_hole birdie disc_golf fairway golfed golfer minigolf nine_hole pga putt
      round_of_golf tee_off tee_time topgolf ⛳ 🏌`,
    related: `bogey caddy croquet under_par`,
    excluded: `putting`
  },
  trophy: {
    direct: `1st_place 2nd_place 3rd_place accomplished_my accomplishment achieve achieve_my_goal
      awarded champ championship come_first crush_it do_it_myself employee_of_the_month
      first_prize first_rank high_score hit_my_goal i_did_it medal meet_my_goal nail_it new_record
      personal_best personal_record proud_of_myself proudest reach_my_goal runner_up second_place
      smash_it team_win team_won third_place triumph undefeated victorious win_a_game win_a_match
      win_the_game winning won won_the 🎖 🏅 🏆 👑 🥇 🥈 🥉`,
    related: `accomplish aced applause beat brave chosen commended compete competition conquer
      contest courage finalist give_up_smoking goal_weight good_feedback good_job good_review
      great_job hero home_run honored honoured impress impressed impressive kudos lose_weight
      milestone nominated overcome passed pat_on_the_back pb playoff positive_feedback praise
      promoted promotion proud qualify quit_drinking quit_smoking recognised recognition
      recognized reward selected shout_out shoutout sober stand_up_for_myself succeed success
      successful successfully survivor talent top_of tournament well_done`,
    weak: `accepted appreciated appreciation challenge complete determined discipline do_well
      effort finish goal master mastered publish rank reach record score skill willpower`
  },
  ill: {
    direct: `allergic allergy bad_cold blocked_nose bronchitis catch_a_cold chickenpox
      come_down_with congested corona coronavirus cough diarrhea diarrhoea dizzy feel_ill
      feel_like_death feel_rough feel_sick feverish fight_a_cold food_poisoning get_a_cold
      get_over_a_cold have_a_cold hay_fever hayfever head_ache head_cold head_is_killing headach
      headache infection man_flu migraine my_cold nasty_cold nausea nauseous not_feel_good
      not_feel_great not_feel_so_good not_feel_too_good not_feel_well not_well off_sick pneumonia
      puke queasy runny_nose sicky sinus sneeze sniffles sore_throat stomach_ache stomach_bug
      stomach_hurt stomachache strep stuffy_nose swine_flu test_positive this_cold throat_hurt
      throw_up tonsillitis tummy_ache tummy_bug tummy_hurt upset_stomach vomit with_a_cold 😷 🤒
      🤢 🤧 🤮 🦠`,
    related: `ache achy asthma bloated cancer chills chronic cold cramp cramps disease disorder
      faint feel_awful feel_terrible flare_up germ hangover head_hurt heartburn hungover itch
      kidney liver lose_my_voice lung my_period pms poison quarantine rash recover recovery
      stomach symptom syndrome throat tummy vertigo 🤕`,
    weak: `hurt itchy nose pain period sore tissue weak`
  },
  medicine: {
    direct: `advil antibiotic antidepressant antihistamine aspirin booster cough_syrup dosage
      dose drugstore flu_jab flu_shot ibuprofen inhaler injection insulin jab melatonin morphine
      nyquil paracetamol pharmacist prescribed prozac sertraline side_effect steroid supplement
      tylenol vaccinated vaccination vaccine vitamin 💉 💊`,
    related: `allergy chemo chemotherapy cramps cure cvs diabetes drug headache infection
      migraine ointment refill remedy treatment walgreens`,
    weak: `cough flu pain sick tablet`
  },
  doctor: {
    direct: `a_and_e ambulance biopsy blood_pressure blood_test blood_work bloodwork cancer_free
      cardiologist chiropractor colonoscopy ct_scan dermatologist diagnosed diagnosis discharged
      doc docs doctors_appointment dr emergency_room er gynecologist hospitalised hospitalized icu
      mammogram mri neurologist oncologist operation optician optometrist paediatrician paramedic
      pediatrician physical_therapy physio physiotherapy psychiatrist remission specialist surgeon
      surgery urgent_care x_ray xray ⚕ 🏥 🚑 🩺`,
    related: `acupuncture all_clear appointment benign cancer chemo chemotherapy cholesterol coma
      diabetes donate_blood eye_test give_blood health heart_attack lab_results medic midwife
      patients psychologist rehab scan seizure stroke surgical test_results therapist therapy
      transplant treatment tumor tumour ultrasound vet ward wheelchair x_rays`,
    weak: `blood disease healthy recover recovery symptom`
  },
  tooth: {
    direct: `braces cavity dentures floss gums hygienist invisalign retainer root_canal
      teeth_cleaning toothbrush toothpaste wisdom_teeth 🦷 🪥`,
    related: `filling`,
    weak: `crown jaw`
  },
  bandage: {
    direct: `back_pain backache bad_back bandaid bleed blister break_my_ankle break_my_arm
      break_my_leg break_my_toe break_my_wrist broken_arm broken_bone broken_leg bruise burn_my
      concussion crutches cut_my_finger cut_myself fall_down fall_off fall_over fracture get_hurt
      graze hurt_my injure ow paper_cut papercut pull_a_muscle sciatica splinter sprain stitches
      stub_my_toe tripped twist_my_ankle whiplash 🤕 🩹 🩼`,
    related: `accident ache aching ankle arthritis bitten bump burn cramp cramps elbow fell heal
      hip knee limp mosquito my_back neck painful physical_therapy physio recover recovery scar
      scrape scratch shoulder slip sore sting stung surgery swollen toe wrist`,
    weak: `arm bite blood bone crash cut finger foot leg thumb`
  }
};
