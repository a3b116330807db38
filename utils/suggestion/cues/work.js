export default {
  laptop: {
    direct: `chromebook code debug deploy desktop developer excel freelance freelancing
      graphics_card hard_drive home_office macbook mechanical_turk mturk program_a programmer
      software spreadsheet turk turking website wi_fi wifi work_from_home ⌨ 💻 🖥`,
    related: `ai algorithm blog browse bug chatgpt database digital download email google hits
      inbox ipad javascript keyboard linux monitor online photoshop powerpoint printer python
      reddit router server survey tablet tech technology upload web webinar windows_update youtube
      zoom`,
    weak: `account assignment data design desk edit file install project report research screen
      site system task update video work working`
  },
  briefcase: {
    direct: `appraisal at_work boss co_worker colleague coworker cv employee employer from_work
      hand_in_my_notice internship job_hunt job_search manager new_job performance_review promoted
      promotion quit_my_job resign resume supervisor to_work work_day working workweek 💼`,
    related: `a_raise application apply client clock_out company customer day_job double_shift
      fired freelance get_fired hired hour_shift hr intern interview job_offer laid_off lay_off
      long_shift lose_my_job night_shift not_get_the_job off_work office overtime position
      professional redundancy redundant retire retirement sacked shift staff startup unemployed
      workload`,
    weak: `contract department duty hard_work lawyer monday project report role salary task
      team_lead`
  },
  office: {
    direct: `coworking cubicle head_office workspace 🏢`,
    related: `agency at_work boss building co_worker colleague company coworker department desk
      factory firm manager organisation organization warehouse`,
    weak: `elevator employee hr staff work working`
  },
  meeting: {
    direct: `boardroom briefing conference_call demo give_a_speech give_a_talk keynote lecturer
      onboarding one_on_one orientation parents_evening performance_review powerpoint present_my
      presented professor slide_deck slides standup_meeting teach teams_call webinar zoom_call`,
    related: `agenda appraisal brainstorm class client committee course feedback instructor
      lesson mentor pitch proposal public_speaking speech students training tutor workshop zoom`,
    weak: `boss discussion explain manager review session team`
  },
  handshake: {
    direct: `business_partner close_a_deal close_the_deal get_a_job get_the_job hire interviewed
      land_a_client land_a_job negotiate negotiation new_client offer_letter offered_a_job
      recruiter shake_hand sign_the_contract 🤝`,
    related: `agree client collaborate collaboration compromise deal introduce investor new_job
      offer placement recruit sponsor teamwork`,
    weak: `accept approve customer meet selected sign`
  },
  deadline: {
    direct: `against_the_clock behind_schedule crunch due_today due_tomorrow last_minute overdue
      run_out_of_time stay_late still_waiting take_forever time_crunch wait_for waiting_room
      work_late ⌛ ⏳`,
    related: `ahead_of_time count_down delay delayed dmv due impatient in_line in_time jury_duty
      just_in_time layover on_hold postpone procrastinate procrastination queue submission submit
      time_flies urgent wait`,
    weak: `assignment forever hours hurry late patience pending project rush`,
    excluded: `time`
  },
  checklist: {
    direct: `accomplish admin ahead_of_schedule bucket_list catch_up_on caught_up_on check_off
      cross_off get_a_lot_done get_done get_everything_done get_it_done get_so_much_done
      get_stuff_done get_things_done get_work_done life_admin productivity task tick_off todo ☑
      ✅ ✔ 📋`,
    related: `application approval approved audit ballot chore complete documents done efficient
      election errand finish form goal habit inspection organise organised organize organized plan
      planning prioritize project quota register renew resolution sort_out streak submit survey
      tax_return taxes vote voted wrap_up`,
    weak: `achieve apply assignment busy decide decision finally focus insurance licence license
      manage_to prepare progress ready report routine sign_up start target visa`
  },
  calendar: {
    direct: `annual_leave bank_holiday days_off long_weekend pto reschedule save_the_date tgif
      three_day_weekend time_off week_off 📅 📆 🗓`,
    related: `anniversary appointment booked cancel count_down countdown event new_month
      next_month next_week off_work plan planned planning postpone rain_check reservation sober
      streak upcoming weekend`,
    weak: `date friday holiday monday month saturday sunday tomorrow week year`
  },
  smartphone: {
    direct: `airpods android doomscroll doomscrolling facebook fb followers go_viral insta
      instagram ipad new_phone oneplus samsung scroll smart_phone snapchat tiktok tweet tweeted
      twitter 📱 📲 🤳`,
    related: `battery bumble charger device duolingo facetime fitbit gadget hinge kindle likes
      meme message notification pinterest pokemon_go posted reddit reels selfie smartwatch
      subscriber tablet text texted tinder whatsapp wordle youtube`,
    weak: `online post profile screen upgrade video`
  },
  idea: {
    direct: `aha breakthrough clarity come_up_with epiphany figure_it_out figure_out inspire
      inspired inspiring invent invention it_clicked realisation realise realization realize
      revelation solve solved 💡 🧠`,
    related: `clever creative crossword curious decide decision discover discovery escape_room
      experiment fascinating genius innovation learn lesson_learned life_hack motivated motivation
      new_skill perspective philosophy puzzle research riddle science smart strategy sudoku trivia
      understand wordle`,
    weak: `answer concept design electricity find_out imagine interesting knowledge lamp light
      notice problem reflect remember think thought`
  },
  money: {
    direct: `a_raise allowance bank bank_account big_tip bill bucks cashback cheque commission
      credit_card credit_score debt earn earnings euro financial financially get_paid i_broke
      im_broke income increment inheritance invoice jackpot loan lottery overdraft paid pay_check
      pay_day pay_off pay_raise pay_rise paycheck paycheque quid rebate refund reimbursement rupee
      salary_hike save_money save_up so_broke tax tax_refund taxes tip_me wage wallet 🏦 💰 💲 💳
      💵 💶 💷 💸 🤑 🪙`,
    related: `$ accountant afford atm bitcoin borrow broke cent cheap coin cost coupon crypto
      deposit discount expense expensive fee fund funding gift_card grant insurance invest
      investment lend mortgage mturk owe parking_ticket payment paypal penny pension price profit
      raise rent rich save saving scholarship scratch_off sell side_hustle sold speeding_ticket
      spend_money stocks tips venmo wealth £ € ₹`,
    weak: `account bargain bought buy check credit deal donate extra free pounds purchase reward
      sale tip`
  },
  chart: {
    direct: `analytics bitcoin credit_score crypto cryptocurrency dividend invest investment kpi
      metrics portfolio promoted quarterly revenue sales_target shares stock stock_market trading
      💹 📈 📉 📊`,
    related: `a_raise accounting analysis business data economy followers improve improvement
      increase level_up lose_weight marketing milestone performance quota raise report results
      spreadsheet startup subscriber weight_loss`,
    weak: `budget gain goal grow rank rating score sell successful target`
  },
  school: {
    direct: `campus classmate classroom detention elementary field_trip first_day_of_school
      headteacher high_school homeschool middle_school parents_evening pre_k preschool
      primary_school principal pta recess school_run schoolmate schoolwork semester 🎒 🏫 🚸`,
    related: `algebra biology chemistry college course daycare education enrol enroll geography
      grade homework learn lecture lesson math maths nursery physics professor pupil study
      studying teacher term tuition tutor uni university`,
    weak: `assignment english history science subject teach`
  },
  writing: {
    direct: `article assignment author blog blog_post bullet_journal calligraphy coursework
      dissertation draft handwriting manuscript morning_pages my_paper nanowrimo pen poetry
      research_paper schoolwork screenplay short_story stationery term_paper thesis writer ✍ ✏
      📒 📓 📔 📝 🖊 🖋`,
    related: `chapter cover_letter cram crossword cv doodle draw edit learn lyrics math maths
      note paper publish report research resume revise revising script sketch translate worksheet`,
    weak: `application course french language lesson letter spanish story words`
  },
  exam: {
    direct: `a_levels a_plus aced an_a bar_exam cram dean_list distinction examination final_exam
      flunk gcse gmat good_grade gpa grading gre honor_roll ielts lsat marking mcat mock_exam
      nclex pass_my pass_the percentile revise revising sats straight_a test_score toefl 💯`,
    related: `algebra biology calculus certificate certification chem chemistry driving_test
      entrance fail failed final math maths passed physics qualification qualify rank result
      results score study studying`,
    weak: `assignment course essay mark pass semester`
  },
  graduation: {
    direct: `accepted_into accepted_to admission alumni bachelors convocation doctorate
      get_accepted grad grad_school graduated law_school masters mba med_school medical_school phd
      scholarship valedictorian viva 🎓`,
    related: `academic acceptance_letter accepted campus certificate certification certified
      dissertation enrol enroll qualified semester thesis`,
    weak: `ceremony course professor`
  }
};
